import {isWholeRequest} from '@tallyday/domain/cancellation/cancellation';

/**
 * Returns what cancelling `range` takes from `target` now: whether it `isWhole`,
 * its `targetSummary` and, for a type with parts, its `dates` and `days`, else null days.
 */
export async function loadCancelledPart(database, context, target, range) {
  const {requestRegistry, actor, today} = context;
  const {loadPart, describeRequest} = requestRegistry.getHandler(target.type);
  if (!loadPart) {
    return {
      isWhole: true,
      days: null,
      targetSummary: describeRequest(target, actor, today),
    };
  }
  const {dates, days} = await loadPart(database, target, range);
  const part = {...target, date: range.startDate, endDate: range.endDate, days};
  return {
    isWhole: isWholeRequest(target, range, days),
    dates,
    days,
    targetSummary: describeRequest(part, actor, today),
  };
}
