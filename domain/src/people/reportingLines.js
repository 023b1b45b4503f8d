/**
 * Walks `supervisorIds`, a Map from each person's id to their supervisor's or null.
 * Returns `sortedIds`, in which a supervisor precedes their reports unless both
 * are in a cycle, and `cyclicIds`, the Set of those who report to themselves.
 */
export function traceReportingLines(supervisorIds) {
  const visitedIds = new Set();
  const cyclicIds = new Set();
  const chains = [];
  for (const startId of supervisorIds.keys()) {
    const chain = [];
    let id = startId;
    while (supervisorIds.has(id) && !visitedIds.has(id)) {
      visitedIds.add(id);
      chain.push(id);
      id = supervisorIds.get(id);
    }
    if (chain.includes(id)) {
      chain.slice(chain.indexOf(id)).forEach(item => cyclicIds.add(item));
    }
    chains.push(chain.reverse());
  }
  return {sortedIds: chains.flat(), cyclicIds};
}
