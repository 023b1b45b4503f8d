import {DISTANCE_DIGITS} from '@tallyday/domain/mileage/distance';
import {openingDistanceSchema} from '@tallyday/domain/mileage/rates';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useProfile} from '../../hooks/profile/useProfile';
import {mileageEndpoints} from '../../services/mileage.service';
import {
  formatDecimalInput,
  withDecimalFields,
} from '../../utils/forms/formValues';
import {formatPeriod} from '../../utils/mileage/tripText';
import {showSuccessToast} from '../../utils/ui/toast';
import {DecimalInput} from '../forms/DecimalInput';
import {FormSheet} from '../forms/FormSheet';

export function OpeningDistanceSheet({
  employeeId,
  vehicleType,
  total,
  onClose,
}) {
  const {distanceUnit} = useProfile().company;
  const [setOpeningDistance] =
    mileageEndpoints.setOpeningDistance.useMutation();
  const form = useValidatedForm({
    defaultValues: {
      vehicleTypeId: vehicleType.id,
      distance: formatDecimalInput(total.openingDistance),
    },
    schema: withDecimalFields(openingDistanceSchema, {
      distance: DISTANCE_DIGITS,
    }),
    onSubmit: fields => setOpeningDistance({employeeId, ...fields}).unwrap(),
    onSuccess() {
      showSuccessToast('Opening distance saved');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={vehicleType.name}
      submitLabel="Save"
      onClose={onClose}>
      <DecimalInput
        selectTextOnFocus
        form={form}
        name="distance"
        label="Opening distance"
        unit={distanceUnit}
        hint={`What they claimed outside Tallyday ${formatPeriod(vehicleType, total)}. It counts first towards the tiers, so their trips of this period are repriced. For a paid trip, the next pay run has the difference.`}
      />
    </FormSheet>
  );
}
