import {migrateSnapshots, SNAPSHOT_VERSION} from '.';

const SCHEDULE = {
  workStart: '09:00',
  workEnd: '17:00',
  workDays: [1, 2, 3, 4, 5],
  graceMinutes: 10,
};
const PROFILE_KEY = 'getProfile(undefined)';

/** Migrates a version 1 cache of `dataByKey` and the profile of `employee`. */
async function migrateVersion1(employee, dataByKey) {
  const profile = {
    employee: {
      id: 'caller',
      role: 'staff',
      joinDate: '2026-01-05',
      ...employee,
    },
    company: {id: '01a2f31e-fd3d-7489-bac3-cfcca5141673'},
    settings: SCHEDULE,
  };
  const {entries} = await migrateSnapshots({
    _persist: {version: 1},
    employeeId: 'caller',
    entries: Object.fromEntries(
      Object.entries({[PROFILE_KEY]: profile, ...dataByKey}).map(
        ([key, data]) => [key, {data, requestedAt: 1}],
      ),
    ),
  });
  return entries;
}

test.each([
  [{}, []],
  [{isSupervisor: true}, ['decideRequests', 'viewTeam']],
  [{role: 'hr'}, ['decideRequests', 'viewTeam', 'administer']],
])('the profile of %j gains the permissions %j', async (employee, expected) => {
  const entries = await migrateVersion1(employee);
  expect(entries[PROFILE_KEY].data.permissions).toEqual(expected);
});

test("the profile gains the person's resolved schedule", async () => {
  const entries = await migrateVersion1({workStart: null, workDays: [6]});
  expect(entries[PROFILE_KEY].data.scheduleHistory).toEqual([
    {...SCHEDULE, effectiveDate: '2026-01-05', workDays: [6]},
  ]);
});

test.each([
  ['caller', 'draft', false, ['edit', 'delete', 'submit']],
  ['caller', 'pending', false, ['withdraw']],
  ['caller', 'pending', true, ['withdraw', 'approve', 'reject']],
  ['caller', 'approved', false, []],
  ['caller', 'rejected', false, ['resubmit']],
  ['caller', 'withdrawn', false, ['resubmit']],
  ['other', 'pending', true, ['approve', 'reject', 'viewOwner']],
  ['other', 'rejected', false, ['viewOwner']],
])(
  "%s's %s request with canDecide=%s gains the actions %j",
  async (employeeId, status, canDecide, expected) => {
    const entries = await migrateVersion1(
      {role: 'hr'},
      {'getRequest("a")': {employeeId, status, canDecide, events: []}},
    );
    expect(entries['getRequest("a")'].data.actions).toEqual(expected);
  },
);

test('each event gains its id, kind, actor and details', async () => {
  const entries = await migrateVersion1(
    {},
    {
      'getRequest("a")': {
        id: 'a',
        employeeId: 'caller',
        decidedById: 'other',
        status: 'rejected',
        events: [{status: 'pending'}, {status: 'rejected', comment: 'No'}],
      },
    },
  );
  expect(entries['getRequest("a")'].data).toMatchObject({
    attachments: [],
    events: [
      {id: 'a:0', kind: 'submitted', actorId: 'caller', details: {}},
      {id: 'a:1', kind: 'rejected', actorId: 'other', comment: 'No'},
    ],
  });
});

test('each item of a request list has attachments', async () => {
  const key = 'listRequests({"type":"claim"})';
  const entries = await migrateVersion1(
    {},
    {
      [key]: {
        pages: [{items: [{}, {attachments: ['/uploads/a']}], nextCursor: 'b'}],
      },
    },
  );
  expect(entries[key].data.pages).toMatchObject([
    {
      items: [{attachments: []}, {attachments: ['/uploads/a']}],
      nextCursor: 'b',
    },
  ]);
});

test('the approval queue is grouped by person', async () => {
  const key = 'listApprovals({"scope":"assigned"})';
  const claim = {employeeId: 'ravi', type: 'claim', amount: 5, warnings: []};
  const items = ['a', 'b'].map(id => ({...claim, id}));
  const entries = await migrateVersion1({}, {[key]: {pages: [{items}]}});
  expect(entries[key].data.pages[0].items).toMatchObject([
    {
      employeeId: 'ravi',
      items: [{id: 'a', isPreselected: true}, {id: 'b'}],
      requests: [{attachments: []}, {attachments: []}],
    },
  ]);
});

test('a malformed snapshot is dropped and the others are kept', async () => {
  const entries = await migrateVersion1(
    {},
    {'getRequest("a")': null, 'getOther(undefined)': {count: 2}},
  );
  expect(Object.keys(entries)).toEqual([PROFILE_KEY, 'getOther(undefined)']);
  expect(entries['getOther(undefined)']).toEqual({
    data: {count: 2},
    requestedAt: 1,
  });
});

test('the current version is unchanged, and a later one is discarded', async () => {
  const state = {_persist: {version: SNAPSHOT_VERSION}, entries: {}};
  expect(await migrateSnapshots(state)).toBe(state);
  expect(
    await migrateSnapshots({
      ...state,
      _persist: {version: SNAPSHOT_VERSION + 1},
    }),
  ).toBeUndefined();
});

test('trips, routes, totals and the odometer gain their distance fields', async () => {
  const entries = await migrateVersion1(
    {},
    {
      'listRequests({})': {
        pages: [{items: [{type: 'mileage', km: 25, rate: 0.6}]}],
      },
      'listMileageRoutes(undefined)': {items: [{km: 84}]},
      'getMileageSummary({})': {month: '2026-06', pending: {km: 25}},
      'getMileageSuggestions(undefined)': {places: [], lastOdometer: 150},
    },
  );
  const [profile, ...responses] = Object.values(entries).map(({data}) => data);
  expect(responses).toMatchObject([
    {
      pages: [
        {items: [{distance: 25, rateParts: [{distance: 25, rate: 0.6}]}]},
      ],
    },
    {items: [{distance: 84, legs: []}]},
    {month: '2026-06', pending: {distance: 25}},
    {odometers: [{vehicleTypeId: profile.vehicleTypes[0].id, reading: 150}]},
  ]);
});
