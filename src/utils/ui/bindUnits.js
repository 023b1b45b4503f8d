/** Replaces the space between a number and its unit of distance or time in `text` with one that cannot wrap. */
export function bindUnits(text) {
  return text.replace(/(\d) (?=(?:km|mi|h|min)\b)/g, '$1\u00A0');
}
