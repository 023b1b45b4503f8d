import {addHours} from 'date-fns/addHours';
import {TRIP} from '../../testing/trip.js';
import {createDraftModel} from './draftModel.js';
import {createPhoneActions} from './phoneActions.js';

const PHOTO = {uri: 'photo.jpg'};

/**
 * Enters random entries as `person`, and lists the rows and refused entries to expect.
 * An entry's `id` is also its text, which identifies its row in the database.
 */
export function createPersonModel(
  person,
  {phone, backend, random, categoryId, occurredSteps},
) {
  const actions = createPhoneActions(phone, person);
  const drafts = createDraftModel({
    actions,
    random,
    database: backend.database,
    occurredSteps,
  });
  const punchRows = [];
  const requestRows = [];
  const refusedIds = [];

  function buildPunch(id) {
    const clockErrorHours = random.getFraction() < 0.05 ? 3 : 0;
    const photos = random.pickItem([[], [], [], [PHOTO]]);
    punchRows.push({text: id, photoCount: photos.length});
    return {
      id,
      kind: 'punch',
      body: {
        deviceTime: addHours(
          backend.clock.now(),
          clockErrorHours,
        ).toISOString(),
        kind: random.pickItem(['in', 'out', undefined]),
        note: id,
      },
      photos,
    };
  }

  function buildRequest(id) {
    const isInvalid = random.getFraction() < 0.15;
    const trip = {body: {...TRIP, purpose: id, ...(isInvalid && {km: 1001})}};
    const claim = {
      body: {type: 'claim', categoryId, date: TRIP.date, amount: 5, reason: id},
      photos: [PHOTO, isInvalid ? {uri: 'damaged.jpg'} : PHOTO],
    };
    const fields = random.pickItem([trip, trip, trip, claim]);
    if (isInvalid) {
      refusedIds.push(id);
    } else {
      requestRows.push({
        text: id,
        status: 'pending',
        photoCount: fields.photos?.length ?? 0,
      });
    }
    return {id, kind: 'request', ...fields};
  }

  return {
    person,
    drafts,
    punchRows,
    requestRows,
    refusedIds,
    async enqueueRandomEntry(id, isOnline) {
      actions.isOnline = isOnline;
      const fraction = random.getFraction();
      if (fraction < 0.4) {
        await actions.enqueueEntry(buildPunch(id));
      } else if (fraction < 0.7 || !(await drafts.enqueueStep(id))) {
        await actions.enqueueEntry(buildRequest(id));
      }
    },
  };
}
