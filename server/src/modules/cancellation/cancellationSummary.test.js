import {expect, test} from 'vitest';
import {addVehicleType, buildTiers} from '../mileage/test/mileageFixture.js';
import {
  sendDecision,
  sendWithdrawal,
  useRequestTeam,
} from '../requests/test/fixtures.js';
import {cancelRequest} from './test/cancellationCalls.js';

const {team} = useRequestTeam();

test("a pending cancellation states its trip's amount after repricing", async () => {
  const {submitTrip} = await addVehicleType(team, buildTiers(0.85, 500, 0.75));
  const first = await submitTrip(450);
  const second = await submitTrip(350);
  await sendDecision(team.supervisor, second);
  const {id, targetSummary} = await cancelRequest(team.staff, second);
  expect(targetSummary).toContain('267.50');
  await sendWithdrawal(team.staff, first);
  expect((await team.staff.get(`/requests/${id}`)).targetSummary).toContain(
    '297.50',
  );
});
