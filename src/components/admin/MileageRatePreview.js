import {parseDecimalInput} from '@tallyday/domain/decimal';
import {formatMoney} from '@tallyday/domain/format';
import {calculateMileageAmount} from '@tallyday/domain/mileage';
import {RATE_DIGITS} from '@tallyday/domain/money';
import {useWatch} from 'react-hook-form';
import {useProfile} from '../../hooks/useProfile';
import {FactRow} from '../FactRow';
import {ListSection} from '../ListSection';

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
        <FactRow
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
