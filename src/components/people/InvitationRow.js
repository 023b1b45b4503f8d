import {useAction} from '../../hooks/common/useAction';
import {peopleEndpoints} from '../../services/people.service';
import {getInvitationStatus} from '../../utils/people/personStatus';
import {showSuccessToast} from '../../utils/ui/toast';
import {ListRow} from '../ui/ListRow';
import {Spinner} from '../ui/Spinner';

export function InvitationRow({person}) {
  const [resendInvitation] = peopleEndpoints.resendInvitation.useMutation();
  const [sendInvitation, isSending] = useAction(async () => {
    await resendInvitation(person.id).unwrap();
    showSuccessToast(`Sending an invitation to ${person.email}`);
  });
  const {advice} = getInvitationStatus(person);
  const isFirst = person.invitationStatus === 'not_invited';
  return (
    <ListRow
      icon="mail"
      iconTone="accent"
      title={isFirst ? 'Send invitation' : 'Resend invitation'}
      titleColor="accent"
      subtitle={
        isFirst && person.hasDeletedAccount
          ? 'They deleted their account'
          : advice
      }
      trailing={isSending && <Spinner />}
      hasChevron={false}
      onPress={sendInvitation}
    />
  );
}
