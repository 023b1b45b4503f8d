const NO_BREAK_SPACE = '\u00A0';

/** Replaces the space between `currencySymbol` and an amount in `text` with one that cannot wrap. */
export function bindCurrencySymbol(text, currencySymbol) {
  return text.replace(/ (?=[-−]?\d)/g, (space, index) =>
    text.endsWith(currencySymbol, index) ? NO_BREAK_SPACE : space,
  );
}
