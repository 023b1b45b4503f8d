/** Returns a Map of the `items` with each key, in their order. Node 20 lacks `Map.groupBy`. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function splitIntoBatches(items, batchSize) {
  return Array.from({length: Math.ceil(items.length / batchSize)}, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/**
 * Returns `{...first, ...second, …}`, for code that runs on every call or row. On Node 20,
 * a spread takes 25 times as long if a later property is not one of `first`.
 */
export function mergeObjects(...records) {
  return Object.assign({}, ...records);
}

export function mapValues(record, mapValue) {
  return Object.fromEntries(
    Object.entries(record).map(([field, value]) => [field, mapValue(value)]),
  );
}
