// An installed app can be older than its server, and then meets unknown values.
import {createTeam} from '@tallyday/dev/testing/company.js';
import {expect, test} from './support/fixtures.js';
import {createPayTeam} from './support/payFixtures.js';
import {listRequests, submitClaim} from './support/requests.js';

/** Merges `getChanges(body)` into each response of an API path that matches `pathPattern`. */
function patchResponses(phone, pathPattern, getChanges) {
  return phone.page.route(
    url => pathPattern.test(url.pathname),
    async route => {
      const body = await (await route.fetch()).json();
      await route.fulfill({json: {...body, ...getChanges(body)}});
    },
  );
}

function patchItems(phone, pathPattern, changes) {
  return patchResponses(phone, pathPattern, ({items}) => ({
    items: items.map(item => ({...item, ...changes})),
  }));
}

const stopPatching = phone => phone.page.unrouteAll({behavior: 'wait'});

test('a request of an unknown type, with an unknown event, can be read and approved', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.supervisor);
  const type = 'salary_advance';
  await patchResponses(phone, /\/approvals\/groups$/, ({items}) => ({
    items: items.map(group => ({
      ...group,
      items: group.items.map(item => ({...item, type})),
      requests: group.requests.map(request => ({...request, type})),
    })),
  }));
  await patchResponses(phone, /\/requests\/[^/]+$/, ({events}) => ({
    type,
    events: [
      ...events,
      {...events[0], id: 'unknown', kind: 'sent_to_audit', comment: 'Routine'},
    ],
  }));
  await patchResponses(phone, /\/decide$/, () => ({type}));

  await phone.tapControl('Approvals');
  await phone.expectText('Nothing selected');
  await phone.tapControl('Salary advance');
  await phone.expectText(
    'Salary advance request',
    'Lunch with a client',
    'Photos',
    /^Sent to audit · /,
    /“Routine”/,
  );
  await phone.auditScreen('request-unknown');
  await phone.tapControl('Approve');
  await phone.expectText('Request approved');
  expect(await listRequests(team.staff)).toMatchObject([{status: 'approved'}]);
  await stopPatching(phone);
});

test('an unknown status shows by name, with only the listed actions', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.staff);
  const status = 'on_hold';
  await patchItems(phone, /\/requests$/, {status});
  await patchResponses(phone, /\/requests\/[^/]+$/, () => ({
    status,
    actions: ['resubmit', 'escalate'],
  }));

  await phone.tapControl('Requests');
  await phone.expectText('On hold');
  await phone.tapControl('Meals');
  await phone.expectText('Claim request', 'On hold', 'Edit and resubmit');
  await phone.expectNoText('Withdraw');
  await stopPatching(phone);
});

test('a notification of an unknown kind shows its text, and a tap marks it read', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.supervisor);
  await patchItems(phone, /\/notifications$/, {
    kind: 'shift_swapped',
    title: 'Shift swapped',
  });

  await phone.tapControl('Notifications');
  await phone.expectText('New');
  await phone.tapControl('Shift swapped');
  await phone.expectNoText('New');
  await phone.expectText('Shift swapped');
  await stopPatching(phone);
});

test('a pay item of an unknown type is listed on the payslip and in its PDF', async ({
  backend,
  setTime,
  openPhone,
}) => {
  const team = await createPayTeam({backend, setTime});
  await team.lockMonth('2026-06');
  const phone = await openPhone(team.staff);
  await patchResponses(phone, /\/payslips\/[^/]+$/, () => ({
    items: [
      {
        type: 'on_call',
        date: '2026-06-06',
        description: 'Weekend on call',
        amount: 75,
      },
    ],
  }));

  await phone.tapButtons('Notifications', /Your payslip for June 2026/);
  await phone.expectText('Other items', 'Weekend on call', 'RM 75.00');
  await phone.auditScreen('payslip-unknown-item');
  await phone.tapControl('Export PDF');
  await expect(phone.page.locator('#print-frame')).toHaveAttribute(
    'srcdoc',
    /Weekend on call/,
  );
  await stopPatching(phone);
});

test('a screen that cannot render leads back to Home', async ({
  backend,
  openPhone,
}) => {
  const team = await createTeam(backend);
  await submitClaim(team);
  const phone = await openPhone(team.staff);
  await patchResponses(phone, /\/requests\/[^/]+$/, () => ({events: null}));

  await phone.tapButtons('Requests', 'Meals');
  await phone.expectText('Could not show this screen');
  await phone.auditScreen('screen-error');
  await phone.tapControl('Back to Home');
  await phone.expectHome();

  await stopPatching(phone);
  await phone.tapButtons('Requests', 'Meals');
  await phone.expectText('Timeline');
});

test('Home recovers from a snapshot that it cannot render', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone((await createTeam(backend)).staff);
  await patchResponses(phone, /\/home$/, () => ({leaveBalances: null}));
  await phone.tapButtons('Requests', 'Back');
  await phone.expectText('Could not show this screen');

  await stopPatching(phone);
  await phone.tapControl('Back to Home');
  await phone.expectText('0 pending');
});
