import {useNavigation} from '@react-navigation/native';
import {addDays} from '@tallyday/domain/common/dates';
import {formatDateWithYear} from '@tallyday/domain/common/format';
import {findEffectiveEntry} from '@tallyday/domain/terms/history';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {describeRates} from '../../utils/mileage/tripText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {AddRow} from './AddRow';

function describeDates(history, index) {
  if (index > 0) {
    return `From ${formatDateWithYear(history[index].effectiveDate)}`;
  }
  return (
    history.length > 1 &&
    `Until ${formatDateWithYear(addDays(history[1].effectiveDate, -1))}`
  );
}

/** A vehicle type in Settings, with its rate tables, latest first. */
export function RateTables({vehicleType}) {
  const navigation = useNavigation();
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const history = vehicleType.terms.tiers;
  const currentEntry = history.length > 1 && findEffectiveEntry(history, today);
  const openTable = effectiveDate =>
    navigation.navigate('VehicleRates', {vehicleType, effectiveDate});
  return (
    <ListSection
      title={vehicleType.name}
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('VehicleType', {vehicleType}),
      }}>
      {history
        .map((entry, index) => (
          <ListRow
            key={entry.effectiveDate}
            title={describeRates(vehicleType, entry.effectiveDate, company)}
            subtitle={describeDates(history, index)}
            badges={
              entry === currentEntry
                ? [{label: 'Current', tone: 'success'}]
                : []
            }
            onPress={() => openTable(entry.effectiveDate)}
          />
        ))
        .reverse()}
      {history.some(({value}) => value) && (
        <AddRow title="New rate from a date" onPress={openTable} />
      )}
    </ListSection>
  );
}
