import {UNREADABLE_KIND} from '../../store/outbox/outboxFormat';
import {DraftDeletionRow} from './DraftDeletionRow';
import {PunchEntryRow} from './PunchEntryRow';
import {RequestEntryRow} from './RequestEntryRow';
import {UnreadableEntryRow} from './UnreadableEntryRow';

/** The component that shows an `entry` of each kind on the Outbox screen. */
export const OUTBOX_ROWS = {
  punch: PunchEntryRow,
  punchCorrection: PunchEntryRow,
  punchPhoto: PunchEntryRow,
  request: RequestEntryRow,
  draftDeletion: DraftDeletionRow,
  [UNREADABLE_KIND]: UnreadableEntryRow,
};
