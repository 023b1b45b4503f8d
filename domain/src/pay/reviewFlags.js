/**
 * What HR checks before locking, by the API's `flag` filter. A pay line has a
 * flag if `line[field] === value` is `isEqual`. The conditions are data, so that
 * the server can evaluate them in SQL.
 */
export const REVIEW_FLAG_CONDITIONS = {
  noSalary: {field: 'baseSalary', isEqual: true, value: 0},
  prorated: {field: 'proration', isEqual: false, value: null},
  overCap: {field: 'claimsOverCap', isEqual: false, value: 0},
  corrected: {field: 'corrections', isEqual: false, value: 0},
  shortfall: {field: 'shortfall', isEqual: false, value: 0},
};

export const REVIEW_FLAGS = Object.keys(REVIEW_FLAG_CONDITIONS);

export function listReviewFlags(line) {
  return REVIEW_FLAGS.filter(flag => {
    const {field, isEqual, value} = REVIEW_FLAG_CONDITIONS[flag];
    return (line[field] === value) === isEqual;
  });
}

/** Returns the property of a run's `review` that counts the lines with `flag`. */
export function getFlagCountField(flag) {
  return `${flag}Count`;
}
