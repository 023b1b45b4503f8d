import {formatMoney} from '@tallyday/domain/common/format';
import {
  calculateMileageAmount,
  createMileageSchema,
  mileageDraftSchema,
} from '@tallyday/domain/mileage/trip';
import {useWatch} from 'react-hook-form';
import {DateInput} from '../forms/DateInput';
import {FormInput} from '../forms/FormInput';
import {DistanceFields} from './DistanceFields';
import {RecentRoutes} from './RecentRoutes';
import {RouteFields} from './RouteFields';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {SetupNeededBanner} from '../requests/SetupNeededBanner';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {mileageEndpoints} from '../../services/mileage.service';
import {withValueConversion} from '../../utils/forms/formValues';
import {formatTripPrice} from '../../utils/mileage/tripText';
import {
  convertTripValues,
  getEnteredKm,
  getTripValues,
} from '../../utils/mileage/tripValues';

function describeTotal(km, rate, company) {
  if (rate === null) {
    return {caption: 'No amount without a rate'};
  }
  if (km === null) {
    return {caption: `${formatMoney(rate, company)} per km`};
  }
  return {
    total: formatMoney(
      calculateMileageAmount(km, rate, company.currencyDigits),
      company,
    ),
    caption: formatTripPrice({km, rate}, company),
  };
}

export function MileageForm({descriptor}) {
  const {company, settings, sites} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const {places = [], lastOdometer} =
    useCachedQuery(mileageEndpoints.getMileageSuggestions).data ?? {};
  const rate = settings.mileageRate;
  const form = useRequestForm({
    descriptor,
    getValues: trip => getTripValues(trip, today),
    getSchema: ({isDraft}) =>
      withValueConversion(
        isDraft ? mileageDraftSchema : createMileageSchema({today, rate}),
        convertTripValues,
      ),
  });
  const values = useWatch({control: form.control});
  return (
    <RequestFormLayout
      form={form}
      title="Log a trip"
      {...describeTotal(getEnteredKm(values), rate, company)}>
      {rate === null && (
        <SetupNeededBanner noun="mileage rate" route={['MileageSettings']} />
      )}
      {!form.isPrefilled && <RecentRoutes form={form} values={values} />}
      <DateInput form={form} name="date" label="Date" maximum={today} />
      <RouteFields
        form={form}
        values={values}
        places={[...places, ...sites.map(site => site.name)]}
      />
      <DistanceFields form={form} values={values} lastOdometer={lastOdometer} />
      <FormInput
        form={form}
        name="purpose"
        label="Purpose"
        placeholder="What the trip was for"
      />
    </RequestFormLayout>
  );
}
