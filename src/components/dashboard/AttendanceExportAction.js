import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {shareCsvExport} from '../../services/export.service';
import {IconAction} from '../ui/IconAction';

export function AttendanceExportAction({month}) {
  const services = useServices();
  const [exportMonth, isExporting] = useAction(() =>
    shareCsvExport(services, {
      url: '/timesheet/export',
      params: {month},
      fileName: `attendance-${month}.csv`,
    }),
  );
  return (
    <IconAction
      icon="share"
      size={20}
      color="accent"
      label="Export CSV"
      isBusy={isExporting}
      onPress={exportMonth}
    />
  );
}
