import {formatDateTime, getFirstName} from '@tallyday/domain/common/format';
import {useProfile} from '../../hooks/profile/useProfile';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

const EVENTS = {
  pending: {icon: 'send', iconTone: 'success', getTitle: () => 'Submitted'},
  approved: {
    icon: 'check',
    iconTone: 'success',
    getTitle: name => `Approved by ${name}`,
  },
  rejected: {
    icon: 'x',
    iconTone: 'danger',
    getTitle: name => `Rejected by ${name}`,
  },
  withdrawn: {icon: 'corner-up-left', getTitle: () => 'Withdrawn'},
};

function listDecisionBadges({
  isSelfApproved,
  decidedById,
  approverId,
  approverName,
}) {
  if (isSelfApproved) {
    return [{label: 'Own request', tone: 'warning'}];
  }
  return decidedById && decidedById !== approverId
    ? [{label: `On behalf of ${approverName}`}]
    : [];
}

export function RequestTimeline({request}) {
  const {employee} = useProfile();
  return (
    <ListSection title="Timeline">
      {request.events.map(({status, actorName, comment, createdAt}) => {
        const {getTitle, ...iconProps} = EVENTS[status];
        return (
          <ListRow
            key={status}
            {...iconProps}
            title={getTitle(actorName)}
            subtitle={`${comment ? `“${comment}”\n` : ''}${formatDateTime(createdAt)}`}
            badges={status === 'pending' ? [] : listDecisionBadges(request)}
          />
        );
      })}
      {request.status === 'pending' && (
        <ListRow
          icon="clock"
          iconTone="warning"
          title={`Waiting for ${request.approverId === employee.id ? 'you' : getFirstName(request.approverName)}`}
        />
      )}
    </ListSection>
  );
}
