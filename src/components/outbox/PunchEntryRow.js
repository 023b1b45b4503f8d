import {formatDateTime} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {DiscardableEntryRow} from './DiscardableEntryRow';

export function PunchEntryRow({entry}) {
  const {zone} = useCompanyClock();
  return (
    <DiscardableEntryRow
      entry={entry}
      icon="log-in"
      title="Punch"
      subtitle={formatDateTime(
        zone.formatInstant(new Date(entry.body.deviceTime)),
      )}
      discardTitle="Discard this punch?"
      discardMessage="It is not on your record, and its time cannot be changed. Ask your supervisor to add it before you discard it."
    />
  );
}
