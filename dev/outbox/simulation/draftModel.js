import sql from 'sql-template-tag';
import {TRIP} from '../../testing/trip.js';

export const DRAFT_STEPS = [
  'edit',
  'submit',
  'delete',
  'submitInvalid',
  'deleteElsewhere',
];

/** Takes one draft at a time through random steps. `rows` has the expected final state of each. */
export function createDraftModel({actions, random, database, occurredSteps}) {
  const rows = [];
  // The open draft: its `entryId`, its `row`, and whether a refused entry is to be discarded.
  let draft = null;

  /** As in the app, a draft with no unsent entry opens from the server's list under a new entry id. */
  async function openDraft(text) {
    if (actions.findEntry(draft.entryId)?.status === 'waiting') {
      return {id: draft.entryId};
    }
    const {id: draftId} = await database.queryRow(
      sql`SELECT id FROM request WHERE reason = ${draft.row.text}`,
    );
    draft.entryId = text;
    return {id: text, draftId};
  }

  async function saveDraft(ids, text, isDraft) {
    const photos = random.pickItem([[], [], [{uri: 'photo.jpg'}]]);
    await actions.enqueueEntry({
      ...ids,
      kind: 'request',
      body: {...TRIP, purpose: text, isDraft},
      photos,
    });
    Object.assign(draft.row, {
      text,
      status: isDraft ? 'draft' : 'pending',
      photoCount: photos.length,
    });
  }

  async function runStep(step, text) {
    const ids = await openDraft(text);
    if (step === 'deleteElsewhere' && ids.draftId) {
      await database.queryRows(
        sql`DELETE FROM request WHERE id = ${ids.draftId}`,
      );
    }
    if (step === 'delete') {
      await actions.enqueueEntry({
        ...ids,
        kind: 'draftDeletion',
        body: {type: TRIP.type},
      });
      rows.pop();
    } else if (step === 'submitInvalid') {
      await actions.enqueueEntry({
        ...ids,
        kind: 'request',
        body: {...TRIP, purpose: text, date: '2099-01-01'},
        photos: [],
      });
      draft.isRefused = true;
    } else {
      await saveDraft(ids, text, step !== 'submit');
    }
    if (step === 'delete' || step === 'submit') {
      draft = null;
    }
    occurredSteps.add(step);
  }

  async function discardRefusedEntry() {
    if (
      draft?.isRefused &&
      actions.findEntry(draft.entryId).status === 'refused'
    ) {
      await actions.discardEntry(draft.entryId);
      draft.isRefused = false;
    }
  }

  return {
    rows,
    discardRefusedEntry,

    /** Queues the next step, or returns false while the draft waits to be refused. */
    async enqueueStep(text) {
      await discardRefusedEntry();
      if (draft?.isRefused) {
        return false;
      }
      if (draft) {
        await runStep(random.pickItem(DRAFT_STEPS), text);
      } else {
        draft = {entryId: text, row: {}};
        rows.push(draft.row);
        await saveDraft({id: text}, text, true);
      }
      return true;
    },
  };
}
