import {formatMoney} from '@tallyday/domain/common/format';
import {formatKm} from '@tallyday/domain/mileage/trip';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

export function MileageTotals({summary}) {
  const {company} = useProfile();
  const buildMetrics = (...statuses) =>
    statuses.map(status => ({
      label: `${REQUEST_STATUS_LABELS[status].label} · ${formatKm(summary[status].km)}`,
      value: formatMoney(summary[status].amount, company),
    }));
  return (
    <ListSection>
      <MetricPanel metrics={buildMetrics('pending', 'approved')} />
      {(summary.paid.tripCount > 0 || summary.rejected.tripCount > 0) && (
        <MetricPanel metrics={buildMetrics('paid', 'rejected')} />
      )}
    </ListSection>
  );
}
