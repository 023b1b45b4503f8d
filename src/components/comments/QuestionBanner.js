import {getFirstName} from '@tallyday/domain/common/format';
import {COMMENT_EVENT_KIND} from '@tallyday/domain/requests/comment';
import {useProfile} from '../../hooks/profile/useProfile';
import {Banner} from '../ui/Banner';

/** Shows the unanswered question of `request` at the top, since its timeline is below the fold. */
export function QuestionBanner({request, onReply}) {
  const isOwner = useProfile().employee.id === request.employeeId;
  const question = request.events.findLast(
    ({kind}) => kind === COMMENT_EVENT_KIND,
  );
  return (
    <Banner
      tone="info"
      icon="message-circle"
      title={
        isOwner
          ? `${getFirstName(question.actorName)} asked`
          : `Waiting for ${getFirstName(request.employeeName)}'s reply`
      }
      message={question.comment}
      action={isOwner && {label: 'Reply', onPress: onReply}}
    />
  );
}
