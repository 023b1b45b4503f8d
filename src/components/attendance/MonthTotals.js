import {calculateMonthTotals} from '@tallyday/domain/attendance/totals';
import {formatDecimal} from '@tallyday/domain/format';
import {minutesInHour} from 'date-fns/constants';
import {listCountMetrics} from '../../utils/statusCounts';
import {ListSection} from '../ListSection';
import {MetricPanel} from '../MetricPanel';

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
