// A field change is `{field, oldValue, newValue}`. That of a term adds its
// `effectiveDate`, `isDated` if HR named that date, and `isRemoval` if its value was removed.

/** Compares JSON values whose keys have one order. */
export function isSameValue(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Lists the `fields` that differ. `previous` is null for an addition, and `record` for a removal. */
export function listFieldChanges(previous, record, fields) {
  return fields
    .map(field => ({
      field,
      oldValue: previous?.[field] ?? null,
      newValue: record?.[field] ?? null,
    }))
    .filter(({oldValue, newValue}) => !isSameValue(oldValue, newValue));
}
