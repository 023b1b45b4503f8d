import {useProfile} from '../../hooks/profile/useProfile';
import {DecimalInput} from './DecimalInput';

/** A `DecimalInput` in the company's currency. */
export function MoneyInput(props) {
  return <DecimalInput unit={useProfile().company.currencySymbol} {...props} />;
}
