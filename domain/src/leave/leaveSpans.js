/** Returns one name for each person who has one of `spans`. */
export function listSpanNames(spans) {
  const namesById = new Map(
    spans.map(span => [span.employeeId, span.employeeName]),
  );
  return [...namesById.values()];
}
