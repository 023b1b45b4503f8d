import {
  formatDateRange,
  formatDateTime,
  getFirstName,
} from '@tallyday/domain/common/format';
import {COMMENT_EVENT_KIND} from '@tallyday/domain/requests/comment';
import {useProfile} from '../../hooks/profile/useProfile';
import {useRequestFormatting} from '../../hooks/requests/useRequestFormatting';
import {formatIdentifier, joinDetails} from '../../utils/common/text';
import {getRequestDescriptor} from '../../utils/requests/requestDescriptors';
import {CommentRow} from '../comments/CommentRow';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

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

/** By event kind, `(event, request, formatting)` to the props of the event's row. */
const EVENT_DESCRIBERS = {
  submitted: () => ({icon: 'send', iconTone: 'success', title: 'Submitted'}),
  approved: ({actorName}, request) => ({
    icon: 'check',
    iconTone: 'success',
    title: `Approved by ${actorName}`,
    badges: listDecisionBadges(request),
  }),
  rejected: ({actorName}, request) => ({
    icon: 'x',
    iconTone: 'danger',
    title: `Rejected by ${actorName}`,
    badges: listDecisionBadges(request),
  }),
  withdrawn: () => ({icon: 'corner-up-left', title: 'Withdrawn'}),
  resubmitted: () => ({icon: 'repeat', title: 'Edited and sent again'}),
  granted: ({actorName}) => ({
    icon: 'check',
    iconTone: 'success',
    title: `Entered and approved by ${actorName}`,
  }),
  cancelled: ({actorName}) => ({
    icon: 'slash',
    title: `Cancelled by ${actorName}`,
  }),
  shortened: ({actorName, details}, request, {today}) => ({
    icon: 'scissors',
    title: `${formatDateRange(details.startDate, details.endDate, today)} cancelled by ${actorName}`,
  }),
  superseded: ({actorName}) => ({
    icon: 'corner-up-left',
    title: `No longer needed: ${actorName} cancelled it`,
  }),
  reassigned: ({details}) => ({
    icon: 'corner-up-right',
    title: `Passed to ${details.approverName}`,
  }),
};

function describeUnknownEvent({kind, actorName}) {
  return {
    icon: 'circle',
    title: joinDetails(formatIdentifier(kind), actorName),
  };
}

export function RequestTimeline({request, onWriteComment}) {
  const {employee} = useProfile();
  const formatting = useRequestFormatting();
  const describers = {
    ...EVENT_DESCRIBERS,
    ...getRequestDescriptor(request.type).eventDescribers,
  };
  return (
    <ListSection title="Timeline">
      {request.events.map(event => {
        const {id, kind, comment, createdAt} = event;
        if (kind === COMMENT_EVENT_KIND) {
          return <CommentRow key={id} event={event} />;
        }
        const describeEvent = describers[kind] ?? describeUnknownEvent;
        return (
          <ListRow
            key={id}
            {...describeEvent(event, request, formatting)}
            subtitle={`${comment ? `“${comment}”\n` : ''}${formatDateTime(createdAt, formatting.today)}`}
          />
        );
      })}
      {request.status === 'pending' && !request.hasUnansweredQuestion && (
        <ListRow
          icon="clock"
          iconTone="warning"
          title={`Waiting for ${request.approverId === employee.id ? 'you' : getFirstName(request.approverName)}`}
        />
      )}
      <ListRow
        icon="message-circle"
        iconTone="accent"
        title="Write a comment"
        titleColor="accent"
        hasChevron={false}
        onPress={onWriteComment}
      />
    </ListSection>
  );
}
