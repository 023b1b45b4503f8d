import {sumField} from '@tallyday/domain/common/decimal';
import {formatMoney} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {REQUEST_STATUS_LABELS} from '../../config/requestLabels';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

// Null if one of the figures already is the total.
function describeTotal({pending, approved, paid}, company) {
  const totals = [pending, approved, paid].filter(
    ({tripCount}) => tripCount > 0,
  );
  return totals.length > 1
    ? `Total claimed: ${formatMoney(sumField(totals, 'amount'), company)} for ${formatDistance(sumField(totals, 'distance'), company.distanceUnit)}`
    : null;
}

export function MileageTotals({summary}) {
  const {company} = useProfile();
  const buildMetrics = (...statuses) =>
    statuses.map(status => ({
      label: `${REQUEST_STATUS_LABELS[status].label} · ${formatDistance(summary[status].distance, company.distanceUnit)}`,
      value: formatMoney(summary[status].amount, company),
    }));
  return (
    <ListSection footnote={describeTotal(summary, company)}>
      <MetricPanel metrics={buildMetrics('pending', 'approved')} />
      {(summary.paid.tripCount > 0 || summary.rejected.tripCount > 0) && (
        <MetricPanel metrics={buildMetrics('paid', 'rejected')} />
      )}
    </ListSection>
  );
}
