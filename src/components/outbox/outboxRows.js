import {UNREADABLE_KIND} from '../../store/outbox/outboxFormat';
import {PunchEntryRow} from './PunchEntryRow';
import {RequestEntryRow} from './RequestEntryRow';
import {UnreadableEntryRow} from './UnreadableEntryRow';

/** The component that shows an `entry` of each kind on the Outbox screen. */
export const OUTBOX_ROWS = {
  punch: PunchEntryRow,
  request: RequestEntryRow,
  [UNREADABLE_KIND]: UnreadableEntryRow,
};
