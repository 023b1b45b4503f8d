import Big from 'big.js';

/** Exclusive upper bound of a stored amount. */
export const MONEY_LIMIT = 1e12;

/** Decimals of rates and multipliers. */
export const RATE_DIGITS = 4;

/** Rounds `amount`, a Big or a number, half up to the currency's minor unit. */
export function roundMoney(amount, currencyDigits) {
  return Big(amount).round(currencyDigits, Big.roundHalfUp).toNumber();
}

// By default big.js rounds a quotient, so rounding it to money would round
// twice. Truncating past the last kept digit never moves a value across a half.
const TruncatingBig = Big();
TruncatingBig.RM = Big.roundDown;
TruncatingBig.DP = RATE_DIGITS + 1;

export function roundQuotient(dividend, divisor, fractionDigits) {
  return roundMoney(TruncatingBig(dividend).div(divisor), fractionDigits);
}
