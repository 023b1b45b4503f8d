import {formatDecimal} from '@tallyday/domain/common/format';
import {getBookableDays} from '@tallyday/domain/leave/balances';
import {describeCarryOver} from '../../utils/leave/leaveLabels';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

const BALANCE_FIELD_LABELS = {
  entitled: 'Entitled',
  taken: 'Taken',
  pending: 'Pending',
  available: 'Left',
};

/** The owner's balance of a leave request's type, for each year that it covers. */
export function RequestBalances({request}) {
  return request.leaveBalances
    .filter(balance => balance.leaveTypeId === request.leaveTypeId)
    .map(balance => ({...balance, available: getBookableDays(balance)}))
    .map(balance => (
      <ListSection
        key={balance.year}
        title={`${balance.name} balance, ${balance.year}`}
        footnote={describeCarryOver(balance)}>
        <MetricPanel
          metrics={Object.entries(BALANCE_FIELD_LABELS)
            .filter(([field]) => balance[field] !== null)
            .map(([field, label]) => ({
              label,
              value: formatDecimal(balance[field]),
            }))}
        />
      </ListSection>
    ));
}
