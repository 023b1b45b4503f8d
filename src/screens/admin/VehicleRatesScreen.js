import {getYear} from '@tallyday/domain/common/dates';
import {getRateTable, isTiered} from '@tallyday/domain/mileage/rates';
import {useWatch} from 'react-hook-form';
import {DateInput} from '../../components/forms/DateInput';
import {FormScreen} from '../../components/forms/FormScreen';
import {MileageRatePreview} from '../../components/mileage/MileageRatePreview';
import {TierFields} from '../../components/mileage/TierFields';
import {TierPeriodFields} from '../../components/mileage/TierPeriodFields';
import {ConfirmButton} from '../../components/ui/ConfirmButton';
import {Footnote} from '../../components/ui/Footnote';
import {useValidatedForm} from '../../hooks/forms/useValidatedForm';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {mileageEndpoints} from '../../services/mileage.service';
import {settingsEndpoints} from '../../services/settings.service';
import {
  getTierValues,
  parseTiers,
  rateFormSchema,
} from '../../utils/mileage/rateValues';

/** Edits the rate table of `vehicleType` that starts on `effectiveDate`, or adds one. */
export function VehicleRatesScreen({route}) {
  const {vehicleType, effectiveDate} = route.params;
  const {id: vehicleTypeId, terms} = vehicleType;
  const {company} = useProfile();
  const {today} = useCompanyClock();
  const [saveEntry] = settingsEndpoints.saveCatalogEntry.useMutation();
  const [saveTable] = mileageEndpoints.saveRateTable.useMutation();
  const [deleteTable] = mileageEndpoints.deleteRateTable.useMutation();
  const startDate = effectiveDate ?? today;
  const form = useValidatedForm({
    defaultValues: {
      effectiveDate: startDate,
      tiers: getTierValues(
        getRateTable(terms, startDate),
        company.currencyDigits,
      ),
      resetPeriod: vehicleType.resetPeriod,
      yearStart: `${getYear(today)}-${vehicleType.yearStart}`,
    },
    schema: rateFormSchema,
    async onSubmit({resetPeriod, yearStart, ...table}) {
      if (isTiered(table.tiers)) {
        await saveEntry({
          path: '/admin/vehicle-types',
          id: vehicleTypeId,
          resetPeriod,
          yearStart,
        }).unwrap();
      }
      await saveTable({vehicleTypeId, ...table}).unwrap();
    },
    onSuccess: () => form.closeScreen('Mileage rate saved'),
  });
  const tierValues = useWatch({control: form.control, name: 'tiers'});

  async function confirmDeletion() {
    await deleteTable({vehicleTypeId, effectiveDate}).unwrap();
    form.closeScreen('Mileage rate deleted');
  }

  return (
    <FormScreen form={form} title={`${vehicleType.name} rate`}>
      {!effectiveDate && terms.tiers.some(({value}) => value) && (
        <DateInput
          form={form}
          name="effectiveDate"
          label="From"
          hint="For trips on or after this date."
        />
      )}
      <TierFields form={form} />
      {isTiered(tierValues) && <TierPeriodFields form={form} />}
      <MileageRatePreview tiers={parseTiers(tierValues)} />
      <Footnote>Trips already submitted keep their rates.</Footnote>
      {effectiveDate > terms.tiers[0].effectiveDate && !form.isSubmitting && (
        <ConfirmButton
          icon="trash-2"
          label="Delete this rate"
          title="Delete this rate?"
          message="The rate before it applies again. Trips already submitted keep theirs."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
        />
      )}
    </FormScreen>
  );
}
