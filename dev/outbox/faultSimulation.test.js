import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {createRandom} from '../random.js';
import {TRIP} from '../testing/trip.js';
import {
  DROPPED_REQUEST,
  LOST_RESPONSE,
  SERVER_ERROR,
  useFaultyServer,
} from './faultyServer.js';

const SEED = process.env.OUTBOX_SEED ?? '20260601';
const ENTRY_COUNT = 1000;
const TEST_TIMEOUT_MS = 600_000;

/** Per request, storage write, checkpoint or entry, as `injectFaults` applies each. */
const FAULT_PROBABILITIES = {
  droppedRequest: 0.06,
  lostResponse: 0.06,
  errorBeforeCommit: 0.03,
  errorAfterCommit: 0.03,
  killDuringRequest: 0.02,
  killAtCheckpoint: 0.004,
  storageFailure: 0.02,
  tokenExpiry: 0.04,
  changeOfPerson: 0.03,
  revokedSession: 0.01,
};

const REQUEST_FAULTS = {
  droppedRequest: DROPPED_REQUEST,
  lostResponse: LOST_RESPONSE,
  errorBeforeCommit: SERVER_ERROR,
  errorAfterCommit: {...SERVER_ERROR, isAfterHandler: true},
};

const {backend, network, openApp, expireAccessTokens} = useFaultyServer();

function createFaultSource() {
  const random = createRandom(`${SEED}:faults`);
  const occurredFaults = new Set();
  const drawFault = name =>
    random.getFraction() < FAULT_PROBABILITIES[name] &&
    Boolean(occurredFaults.add(name));
  return {occurredFaults, drawFault};
}

/** An entry's `id` is also its text, which identifies its row in the database. */
function getEntryId(body) {
  return body?.note ?? body?.purpose ?? body?.reason;
}

/** Returns `{entry, isInvalid?}`. `draft` is a stored draft that it may submit. */
function generateEntry(random, id, {categoryId, draft}) {
  const photo = {uri: 'photo.jpg'};
  const buildPunch = (
    photos,
    deviceTime = backend.clock.now().toISOString(),
  ) => ({
    id,
    kind: 'punch',
    body: {deviceTime, note: id},
    photos,
  });
  const buildTrip = fields => ({
    id,
    kind: 'request',
    body: {...TRIP, purpose: id, ...fields},
  });
  const buildClaim = photos => ({
    id,
    kind: 'request',
    body: {type: 'claim', categoryId, date: TRIP.date, amount: 5, reason: id},
    photos,
  });
  if (random.getFraction() < 0.1) {
    return {
      isInvalid: true,
      entry: random.pickItem([
        buildPunch([], '2026-05-01T00:00:00Z'),
        buildTrip({km: 1001}),
        buildClaim([photo, {uri: 'damaged.jpg'}]),
      ]),
    };
  }
  return {
    entry: random.pickItem([
      ...Array(3).fill(buildPunch([])),
      ...Array(3).fill(buildTrip()),
      buildPunch([photo]),
      buildClaim([photo, photo]),
      buildTrip({isDraft: true}),
      {...buildTrip(), draftId: draft?.record.id},
    ]),
  };
}

/** Relaunches the app and signs in as needed, until `person` is using it. */
async function getSignedInApp(phone, person) {
  while (phone.app.isKilled() || phone.app.employeeId !== person.id) {
    const {app} = phone;
    if (app.isKilled()) {
      await phone.launchApp();
    } else {
      const step = app.employeeId
        ? app.httpClient.endSession()
        : app.signIn(person);
      await Promise.race([Promise.allSettled([step]), app.killed]);
    }
  }
  return phone.app;
}

/** Enters `entry` again only after a reported failure, or a crash that left no trace of it. */
async function enqueueEntry(phone, person, entry, isOnline) {
  const app = await getSignedInApp(phone, person);
  app.outbox.setIsOnline(isOnline);
  const {status} = await Promise.race([
    app.outbox.submitEntry(entry).catch(() => ({status: 'failed'})),
    app.killed,
  ]);
  const isStored = () =>
    phone.getStoredEntries(person.id).some(({id}) => id === entry.id);
  if (status === 'failed' || (status === 'killed' && !isStored())) {
    await enqueueEntry(phone, person, entry, isOnline);
  }
}

/** Returns a person's punches and requests in the order that the server stored them. */
function findStoredRows(employeeId) {
  return backend.database.queryRows(sql`
    SELECT text AS id, status, photo_count AS "photoCount" FROM (
      SELECT id AS row_id, note AS text, 'punch' AS status, num_nonnulls(photo_id) AS photo_count
      FROM attendance_record WHERE employee_id = ${employeeId}
      UNION ALL
      SELECT id, reason, status, (SELECT count(*) FROM request_attachment WHERE request_id = request.id)
      FROM request WHERE employee_id = ${employeeId}
    ) stored ORDER BY row_id`);
}

/** The expected rows and refusals of one person. A submitted draft keeps its row. */
function createModel(person) {
  const rows = [];
  const refusedIds = [];
  return {
    person,
    rows,
    refusedIds,
    findDraft: phone =>
      phone
        .getStoredEntries(person.id)
        .find(
          ({id, record}) =>
            record?.status === 'draft' && rows.some(row => row.id === id),
        ),
    addEntry({entry, isInvalid}, draft) {
      const {id, kind, body, photos = [], draftId} = entry;
      const requestStatus = body.isDraft ? 'draft' : 'pending';
      const row = {
        id,
        status: kind === 'punch' ? kind : requestStatus,
        photoCount: photos.length,
      };
      if (isInvalid) {
        refusedIds.push(id);
      } else if (draftId) {
        rows[rows.findIndex(item => item.id === draft.id)] = row;
      } else {
        rows.push(row);
      }
    },
  };
}

/** Returns a list that collects each entry id sent under another person's token. */
function injectFaults(phone, drawFault) {
  const misattributedIds = [];
  phone.isStorageFull = () => drawFault('storageFailure');
  phone.shouldKillApp = () => drawFault('killAtCheckpoint');
  network.selectFault = ({body, context}) => {
    if (getEntryId(body)?.endsWith(context.actor.name) === false) {
      misattributedIds.push(getEntryId(body));
    }
    if (drawFault('killDuringRequest')) {
      phone.app.killApp();
    }
    return REQUEST_FAULTS[Object.keys(REQUEST_FAULTS).find(drawFault)];
  };
  return misattributedIds;
}

test(
  `each of 1,000 entries from two people is stored once, in order, or shown as refused (seed ${SEED})`,
  async () => {
    const {phone, hr, addPerson} = await openApp();
    const {id: categoryId} = await hr.post('/admin/claim-categories', {
      name: 'Tolls',
    });
    const models = [createModel(hr), createModel(await addPerson())];
    const random = createRandom(`${SEED}:entries`);
    const {occurredFaults, drawFault} = createFaultSource();
    const misattributedIds = injectFaults(phone, drawFault);

    for (let index = 0; index < ENTRY_COUNT; index += 1) {
      if (drawFault('changeOfPerson')) {
        models.reverse();
      }
      if (drawFault('tokenExpiry')) {
        expireAccessTokens();
      }
      if (drawFault('revokedSession')) {
        await backend.database.queryRows(sql`DELETE FROM session`);
      }
      const [model] = models;
      const draft = model.findDraft(phone);
      const id = `${index} ${model.person.name}`;
      const generated = generateEntry(random, id, {categoryId, draft});
      // A form does not wait while the monitor says offline, so a backlog forms
      // and the next action overlaps a send.
      await enqueueEntry(
        phone,
        model.person,
        generated.entry,
        index % 25 >= 10,
      );
      model.addEntry(generated, draft);
    }

    const finalMisattributedIds = injectFaults(phone, () => false);
    await (await phone.launchApp()).httpClient.endSession();
    for (const {person, rows, refusedIds} of models) {
      const app = await getSignedInApp(phone, person);
      await app.outbox.retryNow();
      expect(await findStoredRows(person.id)).toEqual(rows);
      expect(
        app.shownEntries.filter(({status}) => status !== 'sent'),
      ).toMatchObject(
        refusedIds.map(id => ({
          id,
          status: 'refused',
          error: {code: 'validation_failed'},
        })),
      );
    }
    expect([...misattributedIds, ...finalMisattributedIds]).toEqual([]);
    expect(occurredFaults).toEqual(new Set(Object.keys(FAULT_PROBABILITIES)));
  },
  TEST_TIMEOUT_MS,
);
