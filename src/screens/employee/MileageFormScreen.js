import {formatMoney} from '@tallyday/domain/common/format';
import {
  calculateMileageAmount,
  createMileageSchema,
  mileageDraftSchema,
} from '@tallyday/domain/mileage/trip';
import {useWatch} from 'react-hook-form';
import {DateInput} from '../../components/forms/DateInput';
import {FormInput} from '../../components/forms/FormInput';
import {DistanceFields} from '../../components/mileage/DistanceFields';
import {RecentRoutes} from '../../components/mileage/RecentRoutes';
import {RouteFields} from '../../components/mileage/RouteFields';
import {RequestFormLayout} from '../../components/requests/RequestFormLayout';
import {SetupNeededBanner} from '../../components/requests/SetupNeededBanner';
import {useCachedQuery} from '../../hooks/common/useCachedQuery';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useRefreshedProfile} from '../../hooks/profile/useProfile';
import {useRequestForm} from '../../hooks/requests/useRequestForm';
import {mileageEndpoints} from '../../services/mileage.service';
import {checkParsedValues} from '../../utils/forms/formValues';
import {formatTripPrice} from '../../utils/requests/requestSummary';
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

export function MileageFormScreen({route}) {
  const {company, settings, sites} = useRefreshedProfile();
  const {today} = useCompanyClock();
  const {places = [], lastOdometer} =
    useCachedQuery(mileageEndpoints.getMileageSuggestions).data ?? {};
  const rate = settings.mileageRate;
  const form = useRequestForm({
    type: 'mileage',
    getValues: trip => getTripValues(trip, today),
    parseValues: (formValues, {isDraft}) =>
      checkParsedValues(
        isDraft ? mileageDraftSchema : createMileageSchema({today, rate}),
        convertTripValues(formValues),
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
      {!route.params && <RecentRoutes form={form} values={values} />}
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
