import {useTestServer} from '@tallyday/dev/testing/useTestServer.js';
import {raw} from 'sql-template-tag';
import {beforeAll, expect, test} from 'vitest';
import {
  buildTrip,
  createPayrollFixture,
  JULY,
  JUNE,
} from './test/payFixture.js';

const backend = useTestServer();

const LOCKED_RUN_ID = "(SELECT id FROM pay_run WHERE status = 'locked')";
const DRAFT_RUN_ID = "(SELECT id FROM pay_run WHERE status = 'draft')";

beforeAll(async () => {
  const payroll = await createPayrollFixture(backend);
  await payroll.addApprovedRequest(payroll.buildClaim(50));
  await payroll.addApprovedRequest(
    payroll.buildLeave('2026-06-30', '2026-07-01'),
  );
  await payroll.lockMonth(JUNE);
  await payroll.addApprovedRequest(buildTrip(25));
  await payroll.runMonth(JULY);
});

test.each([
  "INSERT INTO pay_run SELECT * FROM pay_run WHERE status = 'locked'",
  "UPDATE pay_run SET status = 'draft', locked_at = NULL",
  "DELETE FROM pay_run WHERE status = 'locked'",
  `INSERT INTO pay_line SELECT * FROM pay_line WHERE pay_run_id = ${LOCKED_RUN_ID}`,
  'UPDATE pay_line SET base = base + 1, net = net + 1',
  `UPDATE pay_line SET pay_run_id = ${DRAFT_RUN_ID} WHERE pay_run_id = ${LOCKED_RUN_ID}`,
  `UPDATE pay_line SET pay_run_id = ${LOCKED_RUN_ID} WHERE pay_run_id = ${DRAFT_RUN_ID}`,
  'DELETE FROM pay_line',
  'TRUNCATE pay_line',
  "UPDATE request SET pay_run_id = NULL WHERE type = 'claim'",
  "UPDATE request SET amount = 51 WHERE type = 'claim'",
  `UPDATE request SET pay_run_id = ${LOCKED_RUN_ID} WHERE type = 'mileage'`,
  "DELETE FROM request WHERE type = 'claim'",
  'TRUNCATE request CASCADE',
  "UPDATE request SET pay_month = NULL WHERE type = 'leave'",
  'TRUNCATE pay_correction',
])('PostgreSQL refuses: %s', async statement => {
  await expect(backend.database.queryRows(raw(statement))).rejects.toThrow(
    'a locked pay run',
  );
});
