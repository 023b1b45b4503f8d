import {formatMoney} from '@tallyday/domain/common/format';
import {formatRateParts} from '@tallyday/domain/mileage/priceText';
import {isTiered} from '@tallyday/domain/mileage/rates';
import {useTripForm} from '../../hooks/mileage/useTripForm';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {formatShortPrice, hasSinglePart} from '../../utils/mileage/tripText';
import {RecordDriveRow} from '../drive/RecordDriveRow';
import {DateInput} from '../forms/DateInput';
import {FormInput} from '../forms/FormInput';
import {RequestFormLayout} from '../requests/RequestFormLayout';
import {SetupNeededBanner} from '../requests/SetupNeededBanner';
import {Footnote} from '../ui/Footnote';
import {OdometerFields} from './OdometerFields';
import {RecentRoutes} from './RecentRoutes';
import {RouteFields} from './RouteFields';
import {TripExtras} from './TripExtras';
import {VehicleRow} from './VehicleRow';

function describeTotal({tiers, pricedTrip}, company) {
  if (pricedTrip) {
    return {
      total: formatMoney(pricedTrip.amount, company),
      caption: formatShortPrice(pricedTrip, company),
    };
  }
  if (!tiers) {
    return {caption: 'No amount without a rate'};
  }
  return {
    caption: isTiered(tiers)
      ? 'No distance yet'
      : `${formatMoney(tiers[0].rate, company)} per ${company.distanceUnit}`,
  };
}

export function MileageForm({descriptor}) {
  const {company, vehicleTypes} = useProfile();
  const {today} = useCompanyClock();
  const form = useTripForm(descriptor);
  const {pricedTrip} = form;
  return (
    <RequestFormLayout
      form={form}
      title="Log a trip"
      {...describeTotal(form, company)}>
      {!form.tiers && (
        <SetupNeededBanner noun="mileage rate" route={['MileageSettings']} />
      )}
      {!form.isPrefilled && (
        <>
          <RecordDriveRow />
          <RecentRoutes form={form} />
        </>
      )}
      <DateInput form={form} name="date" label="Date" maximum={today} />
      {vehicleTypes.length > 1 && <VehicleRow form={form} />}
      <RouteFields form={form} />
      {form.values.usesOdometer && <OdometerFields form={form} />}
      <FormInput
        form={form}
        name="purpose"
        label="Purpose"
        placeholder="What the trip was for"
      />
      <TripExtras form={form} />
      {pricedTrip && !hasSinglePart(pricedTrip) && (
        <Footnote>{formatRateParts(pricedTrip, company)}</Footnote>
      )}
    </RequestFormLayout>
  );
}
