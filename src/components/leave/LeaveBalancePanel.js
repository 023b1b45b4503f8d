import {formatDecimal} from '@tallyday/domain/common/format';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

const MAX_COLUMN_COUNT = 3;

/** The days left of each leave type that has a limit. */
export function LeaveBalancePanel({balances, title = 'Leave left', action}) {
  const metrics = balances
    .filter(({available}) => available !== null)
    .map(({name, available}) => ({
      label: name,
      value: formatDecimal(available),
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
