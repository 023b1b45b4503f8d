import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {sharePayRunCsv} from '../../services/pay.service';
import {IconAction} from '../ui/IconAction';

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
