import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';

const backend = useTestServer();

test('a statement with a high estimated cost is not JIT-compiled', async () => {
  const {
    'QUERY PLAN': [{Plan: plan, JIT: jit}],
  } = await backend.database.queryRow(sql`
    EXPLAIN (FORMAT JSON) SELECT sum(number) FROM generate_series(1, 1000000000) number`);
  expect(plan['Total Cost']).toBeGreaterThan(1_000_000);
  expect(jit).toBeUndefined();
});
