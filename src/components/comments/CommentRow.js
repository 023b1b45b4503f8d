import {
  formatDateTime,
  formatInstantTime,
  getFirstName,
  getInstantDate,
} from '@tallyday/domain/common/format';
import {useCompanyClock} from '../../hooks/profile/useCompanyClock';
import {useProfile} from '../../hooks/profile/useProfile';
import {joinDetails} from '../../utils/common/text';
import {InitialsAvatar} from '../ui/InitialsAvatar';
import {ListRow} from '../ui/ListRow';

export function CommentRow({event}) {
  const {employee} = useProfile();
  const {today} = useCompanyClock();
  const {actorId, actorName, comment, createdAt} = event;
  return (
    <ListRow
      leading={<InitialsAvatar name={actorName} />}
      title={comment}
      titleLineCount={0}
      subtitle={joinDetails(
        actorId === employee.id ? 'You' : getFirstName(actorName),
        getInstantDate(createdAt) === today
          ? formatInstantTime(createdAt)
          : formatDateTime(createdAt, today),
      )}
    />
  );
}
