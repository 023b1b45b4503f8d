import {punchCommand} from './punchCommand';
import {requestCommand} from './requestCommand';

/**
 * The command of each entry `kind`:
 * - `bodySchema` checks what the app itself reads from a stored body. The server
 *   checks the rest, so that its refusal can name the field.
 * - `invalidatedTags` are the queries to refetch once an entry is sent.
 * - `sendEntry(entry, transport)` returns the stored record, and is safe to repeat.
 *   `transport` has `sendRequest(config)`, `saveChanges(changes)`, `fileStorage`,
 *   `reportProgress(progress)` and `reportWarning(message)`.
 */
export const OUTBOX_COMMANDS = {
  punch: punchCommand,
  request: requestCommand,
};
