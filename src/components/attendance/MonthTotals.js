import {calculateMonthTotals} from '@tallyday/domain/attendance/totals';
import {formatDecimal} from '@tallyday/domain/common/format';
import {minutesInHour} from 'date-fns/constants';
import {listCountMetrics} from '../../utils/attendance/statusCounts';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';

export function MonthTotals({days}) {
  const totals = calculateMonthTotals(days);
  const hours = (totals.workedMinutes / minutesInHour).toFixed(1);
  return (
    <ListSection>
      <MetricPanel
        metrics={[
          ...listCountMetrics(totals, ['present', 'late', 'absent']),
          {label: 'Worked', value: `${formatDecimal(hours)} h`},
        ]}
      />
    </ListSection>
  );
}
