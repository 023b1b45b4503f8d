import {addDays, getIsoWeekday, getMonth} from '@tallyday/domain/common/dates';
import {formatMonthName} from '@tallyday/domain/common/format';
import {ActionButton} from '../../components/ui/ActionButton';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {MileageExportAction} from '../../components/mileage/MileageExportAction';
import {MileageTotals} from '../../components/mileage/MileageTotals';
import {MonthStepper} from '../../components/ui/MonthStepper';
import {PagedList} from '../../components/ui/PagedList';
import {RequestRow} from '../../components/requests/RequestRow';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRequestList} from '../../hooks/requests/useRequestList';
import {mileageEndpoints} from '../../services/mileage.service';
import {joinDetails} from '../../utils/common/text';

const FILTERS_BY_TAB = {
  All: {},
  Pending: {status: 'pending'},
  Approved: {status: 'approved', isPaid: false},
  Paid: {status: 'approved', isPaid: true},
};
const TAB_OPTIONS = Object.keys(FILTERS_BY_TAB).map(label => ({
  value: label,
  label,
}));

function getPeriodTitle(date, today) {
  if (date > addDays(today, -getIsoWeekday(today))) {
    return 'This week';
  }
  return getMonth(date) === getMonth(today)
    ? 'Earlier'
    : formatMonthName(getMonth(date));
}

export function MileageLogScreen({navigation, route}) {
  const {today} = useCompanyClock();
  const {employeeId, month = getMonth(today), tab = 'All'} = route.params ?? {};
  const list = useRequestList({
    type: 'mileage',
    month,
    employeeId,
    ...FILTERS_BY_TAB[tab],
  });
  const summaryQuery = useCachedQuery(mileageEndpoints.getMileageSummary, {
    month,
    employeeId,
  });
  return (
    <ScreenLayout
      title="Mileage log"
      isScrollable={false}
      headerAction={
        <MileageExportAction month={month} employeeId={employeeId} />
      }
      footer={
        !employeeId && (
          <ActionButton
            icon="plus"
            label="Log a trip"
            onPress={() =>
              navigation.navigate('RequestForm', {type: 'mileage'})
            }
          />
        )
      }>
      <PagedList
        list={{
          ...list,
          refetch: () => Promise.all([list.refetch(), summaryQuery.refetch()]),
        }}
        renderItem={trip => <RequestRow request={trip} icon={null} />}
        getGroupTitle={trip =>
          joinDetails(
            employeeId && trip.employeeName,
            getPeriodTitle(trip.date, today),
          )
        }
        header={
          <>
            <MonthStepper
              month={month}
              maxMonth={getMonth(today)}
              onChange={value => navigation.setParams({month: value})}
            />
            {summaryQuery.data && <MileageTotals summary={summaryQuery.data} />}
            <SegmentedControl
              label="Status"
              options={TAB_OPTIONS}
              value={tab}
              onChange={value => navigation.setParams({tab: value})}
            />
          </>
        }
        emptyState={
          <EmptyPlaceholder
            icon="navigation"
            title={`No ${tab === 'All' ? 'trips' : `${tab.toLowerCase()} trips`} in ${formatMonthName(month)}`}
            message="Use the arrows to see another month."
          />
        }
      />
    </ScreenLayout>
  );
}
