import {useNavigation} from '@react-navigation/native';
import {formatMonthName} from '@tallyday/domain/common/format';
import {useState} from 'react';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {dashboardEndpoints} from '../../services/dashboard.service';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MonthStepper} from '../ui/MonthStepper';
import {QueryBoundary} from '../ui/QueryBoundary';
import {ApprovedTotals} from './ApprovedTotals';
import {MonthAttendance} from './MonthAttendance';

/** The dashboard's month. `currentQuery` has `currentMonth`; an earlier one is loaded here. */
export function MonthSection({currentMonth, currentQuery}) {
  const navigation = useNavigation();
  const [earlierMonth, setEarlierMonth] = useState(null);
  const month = earlierMonth ?? currentMonth;
  const earlierQuery = useCachedQuery(
    dashboardEndpoints.getDashboard,
    {month},
    {skip: !earlierMonth},
  );
  return (
    <>
      <MonthStepper
        month={month}
        maxMonth={currentMonth}
        onChange={value => setEarlierMonth(value < currentMonth ? value : null)}
      />
      <QueryBoundary
        query={earlierMonth ? earlierQuery : currentQuery}
        hasBanner={false}>
        {({monthSummary}) => (
          <>
            <MonthAttendance
              monthName={formatMonthName(month)}
              summary={monthSummary}
            />
            <ListSection>
              <ListRow
                icon="file-text"
                title="Month report"
                subtitle="Each person's hours and mileage"
                onPress={() => navigation.navigate('MonthReport', {month})}
              />
            </ListSection>
            <ApprovedTotals month={month} summary={monthSummary} />
          </>
        )}
      </QueryBoundary>
    </>
  );
}
