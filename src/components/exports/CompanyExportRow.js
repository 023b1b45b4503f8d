import {useEffect, useRef} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {shareCompanyExport} from '../../services/export.service';
import {ListRow} from '../ui/ListRow';
import {Spinner} from '../ui/Spinner';

/** Leaving the screen cancels the download. */
export function CompanyExportRow() {
  const services = useServices();
  const {today} = useCompanyClock();
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const [exportCompany, isExporting] = useAction(async () => {
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    try {
      await shareCompanyExport(services, {
        fileName: `tallyday-${today}.zip`,
        signal,
      });
    } catch (error) {
      throw signal.aborted ? new Error('The export was stopped.') : error;
    }
  });

  return (
    <ListRow
      icon="download"
      iconTone="accent"
      title="Export everything"
      subtitle={
        isExporting
          ? 'Downloading. Keep this screen open.'
          : 'A ZIP of all records and photos'
      }
      trailing={isExporting && <Spinner />}
      hasChevron={false}
      onPress={exportCompany}
    />
  );
}
