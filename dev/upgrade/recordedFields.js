const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isCsv = value => typeof value === 'string' && value.startsWith('\uFEFF');

function omitAddedColumns(actual, recorded) {
  const recordedRows = recorded.split('\r\n');
  return actual
    .split('\r\n')
    .map((row, index) =>
      row.startsWith(`${recordedRows[index]},`) ? recordedRows[index] : row,
    )
    .join('\r\n');
}

/**
 * Returns one message for each value of `recorded` that `actual` changes or
 * lacks. An object may gain properties, and a CSV file columns after its last;
 * an array keeps its length and order.
 * `intendedChanges` maps a path to the value that replaces the recorded one, or to
 * a function that derives it from the recorded one.
 */
export function listDifferences(
  actual,
  recorded,
  path = '$',
  intendedChanges = {},
) {
  const change = path in intendedChanges ? intendedChanges[path] : recorded;
  const expected = typeof change === 'function' ? change(recorded) : change;
  if (Array.isArray(expected) && Array.isArray(actual)) {
    return actual.length === expected.length
      ? expected.flatMap((item, index) =>
          listDifferences(
            actual[index],
            item,
            `${path}[${index}]`,
            intendedChanges,
          ),
        )
      : listDifferences(
          actual.length,
          expected.length,
          `${path}.length`,
          intendedChanges,
        );
  }
  if (isObject(expected) && isObject(actual)) {
    return Object.entries(expected).flatMap(([key, value]) =>
      listDifferences(actual[key], value, `${path}.${key}`, intendedChanges),
    );
  }
  const comparedValue =
    isCsv(actual) && isCsv(expected)
      ? omitAddedColumns(actual, expected)
      : actual;
  return comparedValue === expected
    ? []
    : [
        `${path}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`,
      ];
}
