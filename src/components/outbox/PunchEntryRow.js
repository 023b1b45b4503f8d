import {formatDateTime} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {DiscardableEntryRow} from './DiscardableEntryRow';

const PUNCH_PROPS = {
  icon: 'log-in',
  title: 'Punch',
  discardTitle: 'Discard this punch?',
  discardMessage:
    'Its time is removed from this phone. If it is missing in Attendance, ask for a correction there.',
};

const PROPS_BY_KIND = {
  punch: PUNCH_PROPS,
  punchCorrection: {...PUNCH_PROPS, title: 'Punch correction'},
  punchPhoto: {
    icon: 'camera',
    title: 'Photo for a punch',
    discardTitle: 'Discard this photo?',
    discardMessage: 'The punch itself was sent, and stays.',
  },
};

export function PunchEntryRow({entry}) {
  const {zone, today} = useCompanyClock();
  return (
    <DiscardableEntryRow
      {...PROPS_BY_KIND[entry.kind]}
      entry={entry}
      subtitle={formatDateTime(
        zone.formatInstant(new Date(entry.body.deviceTime)),
        today,
      )}
    />
  );
}
