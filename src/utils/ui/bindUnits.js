const UNIT_PATTERN = /\d (\/ )?(km|mi|h|min)\b/g;

/** Replaces the spaces between a number and its unit of distance or time in `text` with ones that cannot wrap. */
export function bindUnits(text) {
  return text.replace(UNIT_PATTERN, match => match.replaceAll(' ', '\u00A0'));
}
