// The oracle of the invalid-input test, which shares nothing with the server's
// schemas. A value for which `isWellFormed` is false must get a 422 that names its
// field. Any other value may get any status below 500, because a service can
// still refuse it. `boundaries` are tried beside the common candidates.

export const UNKNOWN_ID = '01890a5d-ac96-774b-bcce-b302099a8057';

export function defineRule(isWellFormed, boundaries = []) {
  return {isWellFormed, boundaries};
}

export const matchPattern = pattern =>
  defineRule(value => typeof value === 'string' && pattern.test(value));

export const matchEnum = (...options) =>
  defineRule(value => options.includes(value), options);

export const matchNumber = (min, max) =>
  defineRule(
    value => typeof value === 'number' && value >= min && value <= max,
    [min - 1, min, max, max + 1],
  );

export function matchInteger(min, max) {
  const {isWellFormed, boundaries} = matchNumber(min, max);
  return defineRule(
    value => Number.isInteger(value) && isWellFormed(value),
    [...boundaries, min + 0.5],
  );
}

/** Storable text of `minLength` to `maxLength` characters once trimmed. */
export function matchText(maxLength, minLength = 1) {
  return defineRule(
    value => {
      if (typeof value !== 'string') {
        return false;
      }
      const {length} = [...value.trim()];
      return (
        length >= minLength &&
        length <= maxLength &&
        value.isWellFormed() &&
        !value.includes('\0')
      );
    },
    ['😀'.repeat(maxLength), 'x'.repeat(maxLength + 1)],
  );
}

export const matchList = (
  {isWellFormed, boundaries},
  minLength = 0,
  maxLength = Infinity,
) =>
  defineRule(
    value =>
      Array.isArray(value) &&
      value.length >= minLength &&
      value.length <= maxLength &&
      value.every(isWellFormed),
    [
      ...boundaries.map(item => [item]),
      ...(Number.isFinite(maxLength)
        ? [Array(maxLength + 1).fill(boundaries.find(isWellFormed))]
        : []),
    ],
  );

export function matchObject(rules) {
  const fields = Object.entries(rules);
  const example = Object.fromEntries(
    fields.map(([name, rule]) => [
      name,
      rule.boundaries.find(rule.isWellFormed),
    ]),
  );
  return defineRule(
    value =>
      value?.constructor === Object &&
      fields.every(([name, rule]) => rule.isWellFormed(value[name])),
    fields.flatMap(([name, {boundaries}]) =>
      boundaries.map(value => ({...example, [name]: value})),
    ),
  );
}

/** Also allows null and a missing field. */
export const allowMissing = ({isWellFormed, boundaries}) =>
  defineRule(value => value == null || isWellFormed(value), boundaries);

/** Applies `allowMissing` to each rule, as for a PATCH or for filters. */
export const allowAllMissing = rules =>
  Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [name, allowMissing(rule)]),
  );

export const matchOptionalText = maxLength =>
  allowMissing(matchText(maxLength, 0));

/** A numeric rule for a query parameter, which arrives as text. */
export const matchNumericText = ({isWellFormed, boundaries}) =>
  defineRule(value => isWellFormed(Number(value)), boundaries);

const YEAR_PATTERN = '(19[5-9]\\d|20\\d\\d|2100)';

export const STRING = matchPattern(/^/);
export const ID = {
  ...matchPattern(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i),
  boundaries: [UNKNOWN_ID],
};
export const UPLOAD_URL = {
  ...matchPattern(/^\/uploads\/[\da-f-]{36}$/),
  boundaries: [`/uploads/${UNKNOWN_ID}`],
};
export const EMAIL = matchPattern(/.@.+\../);
export const TIME = matchPattern(/^([01]\d|2[0-3]):[0-5]\d$/);
export const MONTH = matchPattern(
  new RegExp(`^${YEAR_PATTERN}-(0[1-9]|1[0-2])$`),
);
export const DATE = defineRule(
  value =>
    typeof value === 'string' &&
    MONTH.isWellFormed(value.slice(0, 7)) &&
    new Date(value).toJSON()?.slice(0, 10) === value,
  ['1949-12-31', '1950-01-01', '2101-01-01'],
);
export const INSTANT = matchPattern(
  new RegExp(`^${YEAR_PATTERN}-\\d\\d-\\d\\dT[\\d:.]+(Z|[+-]\\d\\d:\\d\\d)$`),
);
export const YEAR = matchInteger(1950, 2100);
export const FLAG = matchEnum(true, false);
export const QUERY_FLAG = matchEnum('true', 'false', '1', '0');
export const MONEY = matchNumber(0, 999_999_999_999.99);
export const VERSION = matchInteger(0, Number.MAX_SAFE_INTEGER);
export const LATITUDE = matchNumber(-90, 90);
export const LONGITUDE = matchNumber(-180, 180);
export const WORK_DAYS = matchList(matchInteger(1, 7), 1);
export const NAME = matchText(120);
export const NOTE = matchText(1000);
export const OPTIONAL_NOTE = matchOptionalText(1000);
export const SEARCH = matchOptionalText(120);
export const IDEMPOTENCY_KEY = matchOptionalText(64);

export const PAGE_FIELDS = allowAllMissing({
  limit: matchNumericText(matchInteger(1, 200)),
  cursor: matchPattern(/^[\w-]+$/),
});
