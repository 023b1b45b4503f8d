import {formatMoney} from '@tallyday/domain/common/format';
import {formatRateParts} from '@tallyday/domain/mileage/priceText';
import {getDistanceAmount} from '@tallyday/domain/mileage/pricing';
import {useProfile} from '../../hooks/profile/useProfile';
import {EXPENSE_KINDS, hasSinglePart} from '../../utils/mileage/tripText';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** Each part of a submitted trip's amount, unless its headline already has the only one. */
export function TripAmounts({request: trip}) {
  const {company} = useProfile();
  return (
    !hasSinglePart(trip) && (
      <ListSection title="Amount">
        <ListRow
          icon="navigation"
          title="Driving"
          subtitle={formatRateParts(trip, company)}
          value={formatMoney(getDistanceAmount(trip), company)}
        />
        {trip.expenses.map(({kind, amount}, index) => (
          <ListRow
            key={index}
            icon={EXPENSE_KINDS[kind].icon}
            title={EXPENSE_KINDS[kind].label}
            value={formatMoney(amount, company)}
          />
        ))}
      </ListSection>
    )
  );
}
