import {useNavigation} from '@react-navigation/native';
import {
  formatCount,
  formatMoney,
  formatMonthName,
} from '@tallyday/domain/common/format';
import {formatDistance} from '@tallyday/domain/mileage/distance';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useProfile} from '../../hooks/profile/useProfile';
import {mileageEndpoints} from '../../services/mileage.service';
import {joinDetails} from '../../utils/common/text';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {MetricPanel} from '../ui/MetricPanel';
import {PagedList} from '../ui/PagedList';

/** The pending and approved trips of `month`, totalled for each person in the caller's team. */
export function MileageReport({month, header}) {
  const navigation = useNavigation();
  const {company} = useProfile();
  const list = useCachedList(mileageEndpoints.listMileageTotals, {month});
  const totals = list.data?.pages[0].totals;
  const describeTrips = ({tripCount, distance}) =>
    joinDetails(
      formatCount(tripCount, 'trip'),
      formatDistance(distance, company.distanceUnit),
    );

  function renderPerson(person) {
    const {employeeId, employeeName, amount, pendingAmount} = person;
    const pendingLabel = `${formatMoney(pendingAmount, company)} pending`;
    return (
      <ListRow
        leading={<InitialsAvatar name={employeeName} />}
        title={employeeName}
        subtitle={describeTrips(person)}
        badges={
          pendingAmount > 0 ? [{label: pendingLabel, tone: 'warning'}] : []
        }
        value={formatMoney(amount, company)}
        hasChevron={false}
        onPress={() => navigation.navigate('MileageLog', {employeeId, month})}
      />
    );
  }

  return (
    <PagedList
      list={list}
      header={header}
      renderItem={renderPerson}
      summary={
        totals?.tripCount > 0 && (
          <ListSection>
            <MetricPanel
              metrics={[
                {
                  label: describeTrips(totals),
                  value: formatMoney(totals.amount, company),
                },
                {
                  label: 'Of which pending',
                  value: formatMoney(totals.pendingAmount, company),
                },
              ]}
            />
          </ListSection>
        )
      }
      emptyState={
        <EmptyPlaceholder
          icon="navigation"
          title={`No trips in ${formatMonthName(month)}`}
          message="Use the arrows to see another month."
        />
      }
    />
  );
}
