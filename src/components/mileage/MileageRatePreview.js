import {formatMoney} from '@tallyday/domain/common/format';
import {formatDistance, roundDistance} from '@tallyday/domain/mileage/distance';
import {formatRateParts} from '@tallyday/domain/mileage/priceText';
import {priceTrip} from '@tallyday/domain/mileage/pricing';
import {isTiered} from '@tallyday/domain/mileage/rates';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

const SHORT_DISTANCE = 25;
const LONG_DISTANCE = 100;

// With tiers, one long trip crosses each limit.
function listExamples(tiers) {
  const priorDistances = isTiered(tiers)
    ? tiers
        .slice(0, -1)
        .map(({upTo}) => Math.max(0, roundDistance(upTo - SHORT_DISTANCE)))
    : [0];
  return [
    {distance: SHORT_DISTANCE, priorDistance: 0},
    ...priorDistances.map(priorDistance => ({
      distance: LONG_DISTANCE,
      priorDistance,
    })),
  ];
}

/** Prices example trips with `tiers`, a valid rate table or null. */
export function MileageRatePreview({tiers}) {
  const {company} = useProfile();
  const {currencyDigits, distanceUnit} = company;

  function renderExample({distance, priorDistance}, index) {
    const price = priceTrip({distance}, {tiers, priorDistance, currencyDigits});
    const suffix =
      priorDistance > 0
        ? ` after ${formatDistance(priorDistance, distanceUnit)}`
        : '';
    return (
      <ListRow
        key={index}
        title={`A ${formatDistance(distance, distanceUnit)} trip${suffix}`}
        subtitle={
          isTiered(tiers) && formatRateParts({...price, distanceUnit}, company)
        }
        value={formatMoney(price.amount, company)}
      />
    );
  }

  return (
    <ListSection title={isTiered(tiers) ? 'At these rates' : 'At this rate'}>
      {tiers && listExamples(tiers).map(renderExample)}
    </ListSection>
  );
}
