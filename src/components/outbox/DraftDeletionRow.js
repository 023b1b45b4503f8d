import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {DiscardableEntryRow} from './DiscardableEntryRow';

export function DraftDeletionRow({entry}) {
  return (
    <DiscardableEntryRow
      entry={entry}
      icon="trash-2"
      title="Draft to delete"
      subtitle={getRequestDescriptor(entry.body.type).label}
      discardTitle="Discard this deletion?"
      discardMessage="The request stays in My requests."
    />
  );
}
