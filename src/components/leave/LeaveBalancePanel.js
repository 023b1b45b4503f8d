import {formatDecimal} from '@tallyday/domain/common/format';
import {getBookableDays} from '@tallyday/domain/leave/balances';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

const MAX_COLUMN_COUNT = 3;

function hasDays({entitled, carriedOver, taken, pending}) {
  return entitled !== null && entitled + carriedOver + taken + pending > 0;
}

/** The days left of each leave type of which the person has a number of days. */
export function LeaveBalancePanel({balances, title = 'Leave left', action}) {
  const metrics = balances.filter(hasDays).map(balance => ({
    label: balance.name,
    value: formatDecimal(getBookableDays(balance)),
  }));
  const rowCount = Math.ceil(metrics.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(metrics.length / rowCount);
  return (
    <ListSection title={title} action={action}>
      {Array.from({length: rowCount}, (_, rowIndex) => (
        <MetricPanel
          key={rowIndex}
          metrics={metrics.slice(
            rowIndex * columnCount,
            (rowIndex + 1) * columnCount,
          )}
        />
      ))}
    </ListSection>
  );
}
