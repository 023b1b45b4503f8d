const MAX_RESULT_COUNT = 4096;

/** Memoizes a pure function of one primitive argument, within a bounded size. */
export function memoize(computeResult) {
  const results = new Map();
  return argument => {
    let result = results.get(argument);
    if (result === undefined) {
      if (results.size === MAX_RESULT_COUNT) {
        results.clear();
      }
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
