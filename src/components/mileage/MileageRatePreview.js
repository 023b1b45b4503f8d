import {parseDecimalInput} from '@tallyday/domain/common/decimal';
import {formatMoney} from '@tallyday/domain/common/format';
import {calculateMileageAmount} from '@tallyday/domain/mileage/trip';
import {RATE_DIGITS} from '@tallyday/domain/common/money';
import {useWatch} from 'react-hook-form';
import {useProfile} from '../../hooks/profile/useProfile';
import {KeyValueRow} from '../ui/KeyValueRow';
import {ListSection} from '../ui/ListSection';

const EXAMPLE_DISTANCES_KM = [25, 100];

/** Prices example trips at the `mileageRate` typed in `form`. */
export function MileageRatePreview({form}) {
  const {company} = useProfile();
  const rateText = useWatch({control: form.control, name: 'mileageRate'});
  const rate = parseDecimalInput(rateText, RATE_DIGITS).value;
  if (!Number.isFinite(rate) || rate <= 0) {
    return null;
  }
  return (
    <ListSection title="At this rate">
      {EXAMPLE_DISTANCES_KM.map(km => (
        <KeyValueRow
          key={km}
          label={`A ${km} km trip`}
          value={formatMoney(
            calculateMileageAmount(km, rate, company.currencyDigits),
            company,
          )}
        />
      ))}
    </ListSection>
  );
}
