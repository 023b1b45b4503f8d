import {formatCount, formatMoney} from '@tallyday/domain/common/format';
import {DISTANCE_DIGITS} from '@tallyday/domain/mileage/distance';
import {openingDistanceSchema} from '@tallyday/domain/mileage/rates';
import {useWatch} from 'react-hook-form';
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
import {Banner} from '../ui/Banner';

const schema = withDecimalFields(openingDistanceSchema, {
  distance: DISTANCE_DIGITS,
});

export function OpeningDistanceSheet({
  employeeId,
  vehicleType,
  total,
  onClose,
}) {
  const {company} = useProfile();
  const [setOpeningDistance] =
    mileageEndpoints.setOpeningDistance.useMutation();
  const form = useValidatedForm({
    defaultValues: {
      vehicleTypeId: vehicleType.id,
      distance: formatDecimalInput(total.openingDistance || null),
    },
    schema,
    onSubmit: fields => setOpeningDistance({employeeId, ...fields}).unwrap(),
    onSuccess() {
      showSuccessToast('Opening distance saved');
      onClose();
    },
  });
  const {data: opening} = schema.safeParse(useWatch({control: form.control}));
  const {currentData: preview} =
    mileageEndpoints.previewOpeningDistance.useQuery(
      {employeeId, ...opening},
      {skip: !opening},
    );
  return (
    <FormSheet
      form={form}
      title={vehicleType.name}
      submitLabel="Save"
      onClose={onClose}>
      <DecimalInput
        form={form}
        name="distance"
        label="Opening distance"
        unit={company.distanceUnit}
        hint={`What they claimed outside Tallyday ${formatPeriod(vehicleType, total)}. It counts first towards the tiers.`}
      />
      {preview?.tripCount > 0 && (
        <Banner
          tone="warning"
          title={`This reprices ${formatCount(preview.tripCount, 'trip')}`}
          message={`From ${formatMoney(preview.oldAmount, company)} to ${formatMoney(preview.newAmount, company)}. For a paid trip, the next pay run has the difference.`}
        />
      )}
    </FormSheet>
  );
}
