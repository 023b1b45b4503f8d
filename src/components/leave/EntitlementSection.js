import {useNavigation} from '@react-navigation/native';
import {getYear} from '@tallyday/domain/common/dates';
import {formatCount, formatDecimal} from '@tallyday/domain/common/format';
import {getBookableDays} from '@tallyday/domain/leave/balances';
import {useState} from 'react';
import {useCachedList} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {peopleEndpoints} from '../../services/people.service';
import {joinDetails} from '../../utils/common/text';
import {describeCarryOver} from '../../utils/leave/leaveLabels';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {QueryBoundary} from '../ui/QueryBoundary';
import {SectionHeading} from '../ui/SectionHeading';
import {SegmentedControl} from '../ui/SegmentedControl';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';
import {EntitlementSheet} from './EntitlementSheet';

function listYearOptions(currentYear) {
  return [currentYear - 1, currentYear, currentYear + 1].map(year => ({
    value: year,
    label: String(year),
  }));
}

function describeBalance(balance) {
  const {name, entitled, defaultEntitled, taken, pending} = balance;
  const daysLeft = getBookableDays(balance);
  return {
    title: name,
    subtitle: joinDetails(
      describeCarryOver(balance),
      `${formatDecimal(taken)} taken`,
      pending > 0 && `${formatDecimal(pending)} pending`,
      daysLeft !== null && `${formatDecimal(daysLeft)} left`,
    ),
    badges:
      entitled === defaultEntitled ? [] : [{label: 'Personal', tone: 'accent'}],
    value: entitled === null ? 'No limit' : formatCount(entitled, 'day'),
  };
}

export function EntitlementSection({employeeId}) {
  const navigation = useNavigation();
  const {employee, leaveTypes} = useProfile();
  const currentYear = getYear(useCompanyClock().today);
  const [year, setYear] = useState(currentYear);
  const [editedBalance, setEditedBalance] = useState(null);
  const list = useCachedList(peopleEndpoints.listPersonEntitlements, {
    employeeId,
    year,
  });
  const balances = list.items;
  return (
    <Stack>
      <SectionHeading
        title="Leave entitlements"
        action={
          leaveTypes.length > 0 &&
          employeeId !== employee.id && {
            label: 'Add leave',
            onPress: () => navigation.navigate('LeaveOnBehalf', {employeeId}),
          }
        }
      />
      <Stack gap="sm">
        <SegmentedControl
          label="Year"
          options={listYearOptions(currentYear)}
          value={year}
          onChange={setYear}
        />
        <QueryBoundary query={list} hasBanner={false}>
          {() => (
            <ListSection>
              {balances.map(balance => (
                <ListRow
                  key={balance.leaveTypeId}
                  {...describeBalance(balance)}
                  onPress={() => setEditedBalance(balance)}
                />
              ))}
              {list.hasNextPage && (
                <TextAction label="Show more" onPress={list.loadNextPage} />
              )}
              {balances.length === 0 && (
                <ListRow
                  icon="sun"
                  title="No leave types yet"
                  subtitle="Add one for the whole company"
                  onPress={() =>
                    navigation.navigate('CatalogEntry', {catalog: 'leaveTypes'})
                  }
                />
              )}
            </ListSection>
          )}
        </QueryBoundary>
      </Stack>
      {editedBalance && (
        <EntitlementSheet
          employeeId={employeeId}
          balance={editedBalance}
          onClose={() => setEditedBalance(null)}
        />
      )}
    </Stack>
  );
}
