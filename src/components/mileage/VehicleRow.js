import {formatDistance} from '@tallyday/domain/mileage/distance';
import {isTiered} from '@tallyday/domain/mileage/rates';
import {getTierPeriod} from '@tallyday/domain/mileage/vehicleType';
import {useState} from 'react';
import {useProfile} from '../../hooks/profile/useProfile';
import {formatDecimalInput} from '../../utils/forms/formValues';
import {describeRates, formatPeriod} from '../../utils/mileage/tripText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {OptionSheet} from '../ui/OptionSheet';

/** Picks the vehicle type of a `useTripForm`. */
export function VehicleRow({form}) {
  const {company, vehicleTypes} = useProfile();
  const [isOpen, setIsOpen] = useState(false);
  const {values, suggestions} = form;
  const {date} = values;
  const vehicleType = suggestions.getVehicleType(values.vehicleTypeId);

  function describePeriodDistance() {
    const distance = suggestions.getPeriodDistance(vehicleType, date);
    return `${formatDistance(distance, company.distanceUnit)} so far ${formatPeriod(vehicleType, getTierPeriod(vehicleType, date))}`;
  }

  function selectVehicleType(vehicleTypeId) {
    const getLastReading = id =>
      formatDecimalInput(suggestions.findLastReading(id));
    const isTyped = values.odometerStart !== getLastReading(vehicleType.id);
    form.setValues({
      vehicleTypeId,
      ...(!isTyped && {odometerStart: getLastReading(vehicleTypeId)}),
    });
  }

  return (
    <>
      <ListSection>
        <ListRow
          icon="truck"
          aria-label={`Vehicle: ${vehicleType.name}`}
          title={vehicleType.name}
          subtitle={
            isTiered(form.tiers)
              ? describePeriodDistance()
              : describeRates(vehicleType, date, company)
          }
          disabled={!form.isEditable}
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      {isOpen && (
        <OptionSheet
          title="Vehicle"
          value={vehicleType.id}
          options={vehicleTypes.map(type => ({
            value: type.id,
            label: type.name,
            subtitle: describeRates(type, date, company),
          }))}
          onSelect={selectVehicleType}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
