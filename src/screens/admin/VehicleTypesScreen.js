import {useState} from 'react';
import {FieldFrame} from '../../components/forms/FieldFrame';
import {RateTables} from '../../components/mileage/RateTables';
import {ActionButton} from '../../components/ui/ActionButton';
import {ConfirmSheet} from '../../components/ui/ConfirmSheet';
import {QueryBoundary} from '../../components/ui/QueryBoundary';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {accountEndpoints} from '../../services/account.service';
import {settingsEndpoints} from '../../services/settings.service';

const UNIT_OPTIONS = [
  {value: 'km', label: 'Kilometres', noun: 'kilometre'},
  {value: 'mi', label: 'Miles', noun: 'mile'},
];

function DistanceUnitControl({distanceUnit}) {
  const [updateSettings] = settingsEndpoints.updateSettings.useMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const {value, noun} = UNIT_OPTIONS.find(
    option => option.value !== distanceUnit,
  );
  return (
    <FieldFrame
      label="Distance unit"
      hint="It cannot change after the first trip.">
      <SegmentedControl
        label="Distance unit"
        options={UNIT_OPTIONS}
        value={distanceUnit}
        onChange={unit => setIsConfirming(unit !== distanceUnit)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Use ${noun}s?`}
          message={`Rates and limits keep their numbers, so check that each is right per ${noun}.`}
          confirmLabel={`Use ${noun}s`}
          onConfirm={() => updateSettings({distanceUnit: value}).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FieldFrame>
  );
}

export function VehicleTypesScreen({navigation}) {
  const query = useCachedQuery(accountEndpoints.getProfile);
  return (
    <ScreenLayout
      title="Mileage rates"
      onRefresh={query.refetch}
      footer={
        <ActionButton
          icon="plus"
          label="Add vehicle type"
          onPress={() => navigation.navigate('VehicleType')}
        />
      }>
      <QueryBoundary query={query}>
        {({company, vehicleTypes}) => (
          <>
            {vehicleTypes.map(vehicleType => (
              <RateTables key={vehicleType.id} vehicleType={vehicleType} />
            ))}
            <DistanceUnitControl distanceUnit={company.distanceUnit} />
          </>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
