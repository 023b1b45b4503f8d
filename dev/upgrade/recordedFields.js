const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Returns one message for each value of `recorded` that `actual` changes or
 * lacks. An object may gain properties; an array keeps its length and order.
 */
export function listDifferences(actual, recorded, path = '$') {
  if (Array.isArray(recorded) && Array.isArray(actual)) {
    return actual.length === recorded.length
      ? recorded.flatMap((item, index) =>
          listDifferences(actual[index], item, `${path}[${index}]`),
        )
      : listDifferences(actual.length, recorded.length, `${path}.length`);
  }
  if (isObject(recorded) && isObject(actual)) {
    return Object.entries(recorded).flatMap(([key, value]) =>
      listDifferences(actual[key], value, `${path}.${key}`),
    );
  }
  return actual === recorded
    ? []
    : [
        `${path}: expected ${JSON.stringify(recorded)}, received ${JSON.stringify(actual)}`,
      ];
}
