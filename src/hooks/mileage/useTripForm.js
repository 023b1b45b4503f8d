import {formatMoney} from '@tallyday/domain/common/format';
import {
  createTripDraftSchema,
  createTripSchema,
} from '@tallyday/domain/mileage/trip';
import {useFieldArray, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {
  getEnteredTrip,
  withTripConversion,
} from '../../utils/mileage/tripInput';
import {applySuggestions} from '../../utils/mileage/tripSuggestions';
import {getTripValues} from '../../utils/mileage/tripValues';
import {useCompanyClock} from '../profile/useCompanyClock';
import {useRefreshedProfile} from '../profile/useProfile';
import {useRequestForm} from '../requests/useRequestForm';
import {useTripPricing} from './useTripPricing';

/**
 * `useRequestForm` for a trip. It adds the current `values` with the `suggestions`
 * filled in, their `tiers` and `pricedTrip`, and `legArray`, the field array of the legs.
 */
export function useTripForm(descriptor) {
  const {company} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const {suggestions, getTiers, priceTrip} = useTripPricing();

  // The server ignores `amount`. The outbox keeps it as the amount that was shown.
  const createSubmissionSchema = () =>
    createTripSchema(company, {today, getTiers}).transform(trip => ({
      ...trip,
      amount: priceTrip(trip).amount,
    }));

  const form = useRequestForm({
    descriptor,
    getValues: trip => getTripValues(trip, {...company, today}),
    getSchema: ({isDraft}) =>
      z.preprocess(
        formValues => applySuggestions(formValues, suggestions),
        withTripConversion(
          isDraft ? createTripDraftSchema(company) : createSubmissionSchema(),
          company,
        ),
      ),
    describeSubmission({amount}) {
      const {amount: shownAmount = amount} = form.entry.body;
      return amount === shownAmount
        ? null
        : `It comes to ${formatMoney(amount, company)} at the rate that applies now, not ${formatMoney(shownAmount, company)}.`;
    },
  });
  const legArray = useFieldArray({control: form.control, name: 'legs'});

  // A field array's change reaches `getValues` one render before it reaches `useWatch`.
  useWatch({control: form.control});
  const values = applySuggestions(form.getValues(), suggestions);

  return {
    ...form,
    values,
    suggestions,
    legArray,
    isEditable: !form.isSubmitting && !form.isReadOnly,
    tiers: getTiers(values),
    pricedTrip: priceTrip(getEnteredTrip(values, company)),
    /** `setValues` for values that include `legs`. */
    setRoute({legs, ...otherValues}) {
      legArray.replace(legs);
      form.clearErrors('legs');
      form.setValues(otherValues);
    },
  };
}
