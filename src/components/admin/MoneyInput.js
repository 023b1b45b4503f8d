import {useProfile} from '../../hooks/useProfile';
import {DecimalInput} from '../forms/DecimalInput';

/** A `DecimalInput` in the company's currency. */
export function MoneyInput(props) {
  return <DecimalInput unit={useProfile().company.currencySymbol} {...props} />;
}
