import {useAction} from '../../hooks/useAction';
import {useServices} from '../../hooks/useServices';
import {sharePayRunCsv} from '../../services/pay.service';
import {IconAction} from '../IconAction';

export function PayRunExportAction({run}) {
  const services = useServices();
  const [exportCsv, isExporting] = useAction(() =>
    sharePayRunCsv(services, run),
  );
  return (
    <IconAction
      icon="share"
      color="accent"
      label="Export CSV"
      isBusy={isExporting}
      onPress={exportCsv}
    />
  );
}
