import {useNavigation} from '@react-navigation/native';
import {getYear} from '@tallyday/domain/dates';
import {formatCount, formatDecimal} from '@tallyday/domain/format';
import {useState} from 'react';
import {useCachedList} from '../../hooks/useCachedQuery';
import {useCompanyClock} from '../../hooks/useCompanyClock';
import {useProfile} from '../../hooks/useProfile';
import {peopleEndpoints} from '../../services/people.service';
import {joinDetails} from '../../utils/text';
import {ListRow} from '../ListRow';
import {ListSection} from '../ListSection';
import {QueryBoundary} from '../QueryBoundary';
import {SectionHeading} from '../SectionHeading';
import {SegmentedControl} from '../SegmentedControl';
import {Stack} from '../Stack';
import {TextAction} from '../TextAction';
import {EntitlementSheet} from './EntitlementSheet';

function listYearOptions(currentYear) {
  return [currentYear - 1, currentYear, currentYear + 1].map(year => ({
    value: year,
    label: String(year),
  }));
}

function describeBalance({
  name,
  entitled,
  taken,
  pending,
  available,
  yearlyDays,
}) {
  return {
    title: name,
    subtitle: joinDetails(
      `${formatDecimal(taken)} taken`,
      pending > 0 && `${formatDecimal(pending)} pending`,
      available !== null && `${formatDecimal(available)} left`,
    ),
    badges:
      entitled === yearlyDays ? [] : [{label: 'Personal', tone: 'accent'}],
    value: entitled === null ? 'No limit' : formatCount(entitled, 'day'),
  };
}

export function EntitlementSection({employeeId}) {
  const navigation = useNavigation();
  const {leaveTypes} = useProfile();
  const currentYear = getYear(useCompanyClock().today);
  const [year, setYear] = useState(currentYear);
  const [editedBalance, setEditedBalance] = useState(null);
  const list = useCachedList(peopleEndpoints.listPersonEntitlements, {
    employeeId,
    year,
  });
  const balances = list.items.map(balance => ({
    ...balance,
    yearlyDays: leaveTypes.find(({id}) => id === balance.leaveTypeId)
      ?.yearlyDays,
  }));
  return (
    <Stack>
      <SectionHeading title="Leave entitlements" />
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
