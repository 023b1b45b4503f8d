import Big from 'big.js';

/** Exclusive upper bound of a stored amount. */
export const MONEY_LIMIT = 1e12;

/** Decimals of rates and multipliers. */
export const RATE_DIGITS = 4;

/** Rounds `amount`, a Big or a number, half up to the currency's minor unit. */
export function roundMoney(amount, currencyDigits) {
  return Big(amount).round(currencyDigits, Big.roundHalfUp).toNumber();
}
