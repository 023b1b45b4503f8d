import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {
  decideRequest,
  listRequests,
  submitClaim,
  submitTrip,
} from './support/requests.js';

const QUESTION = 'Why is the last leg longer?';
const REPLY =
  'There was no signal in the tunnel, and then the Federal Highway was closed at Batu Tiga, so I had to go round by Shah Alam and come back on the NKVE.';

test('a question and its reply show once on both sides, despite a lost answer', async ({
  backend,
  openPhone,
}) => {
  const {supervisor, staff} = await createTeam(backend);
  await submitTrip(staff);
  const phone = await openPhone(supervisor);
  await phone.tapButtons('Approvals', 'Head office', 'Write a comment', 'Send');
  await phone.expectFieldError('Comment', 'Write your comment.');
  await phone.fillInputs({Comment: QUESTION});
  await phone.auditScreen('comment-sheet');
  await phone.page.route(
    '**/comments',
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await phone.tapControl('Send');
  await expect(phone.page.getByTestId('toast')).toBeVisible();
  await phone.tapControl('Send');
  await phone.expectText('Comment sent', "Waiting for Ravi's reply");
  await expect(phone.getAllByText(/^You · \d\d:\d\d$/)).toHaveCount(1);
  await phone.tapControl('Back');
  await phone.expectText('Needs a reply');

  const staffPhone = await openPhone(staff, {colorScheme: 'dark'});
  await staffPhone.tapButtons('Notifications', 'Aisha Rahman commented');
  await staffPhone.expectText('Aisha asked', QUESTION);
  await staffPhone.auditScreen('request-question-dark');
  await staffPhone.tapControl('Reply');
  await staffPhone.fillInputs({Comment: REPLY});
  await staffPhone.tapControl('Send');
  await staffPhone.expectNoText('Aisha asked');

  await phone.tapControl('Head office');
  await phone.expectText(REPLY, /^Ravi · /);
  await phone.getControl('Write a comment').scrollIntoViewIfNeeded();
  await phone.auditScreen('request-comments');
});

test('a rejected claim is resubmitted once, through a draft and the outbox', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  const claim = await submitClaim(team);
  await decideRequest(team.supervisor, claim, 'reject', 'Leave out the drinks');
  const phone = await openPhone(team.staff);
  await phone.tapButtons('Requests', 'Meals', 'Edit and resubmit');
  await phone.expectText('Rejected by Aisha Rahman', '“Leave out the drinks”');
  await phone.fillInputs({Amount: '40'});
  await phone.auditScreen('resubmission-form');
  await phone.tapControl('Save draft');
  await phone.expectText('Draft saved');

  await phone.tapControl(/^Meals.*Draft/);
  await phone.expectText('“Leave out the drinks”');
  await phone.setOffline(true);
  await phone.tapButtons('Submit', /^Meals.*Rejected/);
  await phone.expectText('Open unsent resubmission');
  await phone.setOffline(false);
  await phone.expectText('Resubmitted');
  await phone.expectNoText(/^(Edit and resubmit|Open unsent resubmission)$/);
  await phone.auditScreen('request-resubmitted');
  await phone.tapControl('Resubmitted');
  await phone.expectText('RM 40.00', 'Replaces an earlier request');
  expect(await listRequests(team.staff)).toMatchObject([
    {id: claim.id},
    {status: 'pending', sourceRequestId: claim.id},
  ]);
});
