import {addHours} from 'date-fns/addHours';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {createRandom} from '../random.js';
import {
  DROPPED_REQUEST,
  LOST_RESPONSE,
  SERVER_ERROR,
  useFaultyServer,
} from './faultyServer.js';
import {DRAFT_STEPS} from './simulation/draftModel.js';
import {createPersonModel} from './simulation/personModel.js';
import {getSignedInApp} from './simulation/phoneActions.js';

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

function getEntryText(body) {
  return body?.note ?? body?.purpose ?? body?.reason;
}

/** Of every 80 entries, 12 meet failing uploads and the last 10 an outage, which ends three days later. */
function getConditions(index) {
  const cycleIndex = index % 80;
  return {
    isAfterOutage: index > 0 && cycleIndex === 0,
    areUploadsFailing: cycleIndex >= 30 && cycleIndex < 42,
    isOutage: cycleIndex >= 70,
  };
}

/** Returns a person's punches and requests in the order that the server stored them. */
function findStoredRows(employeeId) {
  return backend.database.queryRows(sql`
    SELECT id, 'record' AS type, idempotency_key AS text, NULL AS status,
      num_nonnulls(photo_id) AS "photoCount"
    FROM attendance_record WHERE employee_id = ${employeeId}
    UNION ALL
    SELECT id, type, CASE type WHEN 'punch_correction' THEN idempotency_key ELSE reason END, status,
      (SELECT count(*) FROM request_attachment WHERE request_id = request.id)
    FROM request WHERE employee_id = ${employeeId}
    ORDER BY id`);
}

/** Returns a list that collects the text of each entry sent under another person's token. */
function injectFaults(phone, drawFault, conditions) {
  const misattributedTexts = [];
  phone.isStorageFull = () => drawFault('storageFailure');
  phone.shouldKillApp = () => drawFault('killAtCheckpoint');
  network.selectFault = ({url, body, context}) => {
    if (getEntryText(body)?.endsWith(context.actor.name) === false) {
      misattributedTexts.push(getEntryText(body));
    }
    if (drawFault('killDuringRequest')) {
      phone.app.killApp();
    }
    // The next entry can need a sign-in, so an outage spares that.
    if (conditions.isOutage && url !== '/auth/login') {
      return DROPPED_REQUEST;
    }
    return conditions.areUploadsFailing && url === '/uploads'
      ? SERVER_ERROR
      : REQUEST_FAULTS[Object.keys(REQUEST_FAULTS).find(drawFault)];
  };
  return misattributedTexts;
}

/** Asserts that `rows` are exactly `orderedRows` and `otherRows`, and that only a failing entry was passed. */
function expectRows(rows, {orderedRows, otherRows = [], failingIds}) {
  const sortByText = items =>
    items.toSorted((left, right) => left.text.localeCompare(right.text));
  expect(sortByText(rows)).toMatchObject(
    sortByText([...orderedRows, ...otherRows]),
  );
  const expectedOrder = orderedRows
    .map(({text}) => text)
    .filter(text => !failingIds.has(text));
  expect(
    rows.map(({text}) => text).filter(text => expectedOrder.includes(text)),
  ).toEqual(expectedOrder);
}

async function expectFinalState(
  phone,
  {person, drafts, punchRows, requestRows, refusedIds},
) {
  const app = await getSignedInApp(phone, person);
  await app.outbox.retryNow();
  await drafts.discardRefusedEntry();
  await app.outbox.retryNow();
  expect(
    app.shownEntries.filter(({status}) => status !== 'sent'),
  ).toMatchObject(
    refusedIds.map(id => ({
      id,
      status: 'refused',
      error: {code: 'validation_failed'},
    })),
  );

  const {failingIds} = phone;
  const rows = await findStoredRows(person.id);
  const isPunch = ({type}) => ['record', 'punch_correction'].includes(type);
  expectRows(rows.filter(isPunch), {orderedRows: punchRows, failingIds});
  expectRows(
    rows.filter(row => !isPunch(row)),
    {orderedRows: requestRows, otherRows: drafts.rows, failingIds},
  );
  expect(rows.map(({type}) => type)).toContain('punch_correction');
}

test(
  `each of 1,000 entries from two people takes effect once, or is shown as refused (seed ${SEED})`,
  async () => {
    const {phone, hr, addPerson} = await openApp();
    const {id: categoryId} = await hr.post('/admin/claim-categories', {
      name: 'Tolls',
    });
    const random = createRandom(`${SEED}:entries`);
    const occurredSteps = new Set();
    const models = [hr, await addPerson()].map(person =>
      createPersonModel(person, {
        phone,
        backend,
        random,
        categoryId,
        occurredSteps,
      }),
    );
    const {occurredFaults, drawFault} = createFaultSource();
    const conditions = {};
    const misattributedTexts = injectFaults(phone, drawFault, conditions);

    for (let index = 0; index < ENTRY_COUNT; index += 1) {
      Object.assign(conditions, getConditions(index));
      if (conditions.isAfterOutage) {
        backend.clock.set(addHours(backend.clock.now(), 72));
      }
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
      // A form does not wait while the app is offline, so a backlog forms and
      // the next action overlaps a send.
      await model.enqueueRandomEntry(
        `${index} ${model.person.name}`,
        index % 25 >= 10,
      );
    }

    const finalMisattributedTexts = injectFaults(phone, () => false, {});
    await (await phone.launchApp()).httpClient.endSession();
    for (const model of models) {
      await expectFinalState(phone, model);
    }
    expect([...misattributedTexts, ...finalMisattributedTexts]).toEqual([]);
    expect(occurredFaults).toEqual(new Set(Object.keys(FAULT_PROBABILITIES)));
    expect(occurredSteps).toEqual(new Set(DRAFT_STEPS));
    expect(phone.failingIds.size).toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
