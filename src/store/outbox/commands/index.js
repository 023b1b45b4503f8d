import {draftDeletionCommand} from './draftDeletionCommand';
import {punchCommand} from './punchCommand';
import {punchCorrectionCommand} from './punchCorrectionCommand';
import {punchPhotoCommand} from './punchPhotoCommand';
import {requestCommand} from './requestCommand';

/**
 * The command of each entry `kind`:
 * - `queue` names the queue that sends it. Queues never wait for each other.
 * - `bodySchema` checks what the app itself reads from a stored body. The server
 *   checks the rest, so that its 422 can name the field.
 * - `invalidatedTags` are the queries to refetch once an entry is sent.
 * - `sendEntry(entry, transport)` is safe to repeat. It returns the stored `record`,
 *   and optionally a `nextEntry` to queue and a `notice` or `warning` for the user.
 *   `transport` has `sendRequest(config)`, `saveChanges(changes)`, which returns the
 *   changed entry, `fileStorage`, `readClock()` and `reportProgress(progress)`.
 */
export const OUTBOX_COMMANDS = {
  punch: punchCommand,
  punchCorrection: punchCorrectionCommand,
  punchPhoto: punchPhotoCommand,
  request: requestCommand,
  draftDeletion: draftDeletionCommand,
};
