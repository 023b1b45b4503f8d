import {MAX_TIER_COUNT} from '@tallyday/domain/mileage/rates';
import {useFieldArray} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {EMPTY_TIER} from '../../utils/mileage/rateValues';
import {DecimalInput} from '../forms/DecimalInput';
import {Stack} from '../ui/Stack';
import {TextAction} from '../ui/TextAction';

// One for each of the `MAX_TIER_COUNT` tiers but the last.
const RATE_LABELS = [
  'First',
  'Second',
  'Third',
  'Fourth',
  'Fifth',
  'Sixth',
  'Seventh',
  'Eighth',
  'Ninth',
].map(ordinal => `${ordinal} rate`);

/** The `tiers` of `form`: a rate for each, and a limit for all but the last. */
export function TierFields({form}) {
  const {currencySymbol, distanceUnit} = useProfile().company;
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'tiers',
  });
  const lastIndex = fields.length - 1;
  const rateUnit = `${currencySymbol} / ${distanceUnit}`;

  function removeLastTier() {
    remove(lastIndex);
    form.clearErrors(`tiers.${lastIndex - 1}.upTo`);
  }

  return (
    <>
      {fields.slice(0, -1).map(({id}, index) => (
        <Stack key={id} isRow gap="md" align="flex-start">
          <DecimalInput
            isStretched
            form={form}
            name={`tiers.${index}.rate`}
            label={RATE_LABELS[index]}
            unit={currencySymbol}
          />
          <DecimalInput
            isStretched
            form={form}
            name={`tiers.${index}.upTo`}
            label="Up to"
            aria-label={`${RATE_LABELS[index]} up to`}
            unit={distanceUnit}
          />
        </Stack>
      ))}
      <DecimalInput
        key={fields[lastIndex].id}
        form={form}
        name={`tiers.${lastIndex}.rate`}
        label={lastIndex > 0 ? 'Rate after that' : `Rate per ${distanceUnit}`}
        unit={rateUnit}
        action={
          lastIndex > 0 && {label: 'Remove this rate', onPress: removeLastTier}
        }
      />
      {fields.length < MAX_TIER_COUNT && (
        <TextAction
          label="+ Another rate above a distance"
          isDisabled={form.isSubmitting}
          onPress={() =>
            append(EMPTY_TIER, {focusName: `tiers.${lastIndex}.upTo`})
          }
          style={{alignSelf: 'flex-start'}}
        />
      )}
    </>
  );
}
