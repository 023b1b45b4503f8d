import {DiscardableEntryRow} from './DiscardableEntryRow';

export function UnreadableEntryRow({entry}) {
  return (
    <DiscardableEntryRow
      entry={entry}
      icon="help-circle"
      title="Unreadable item"
      discardTitle="Discard this item?"
      discardMessage="Restarting or updating Tallyday may recover it. Before you discard it, check your attendance and requests for anything missing."
    />
  );
}
