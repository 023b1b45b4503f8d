import {useAction} from '../../hooks/common/useAction';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {ListRow} from '../ui/ListRow';
import {Spinner} from '../ui/Spinner';

export function InvitationRow({person}) {
  const [resendInvitation] = peopleEndpoints.resendInvitation.useMutation();
  const [sendInvitation, isSending] = useAction(async () => {
    await resendInvitation(person.id).unwrap();
    showSuccessToast(`New invitation sent to ${person.email}`);
  });
  return (
    <ListRow
      icon="mail"
      iconTone="accent"
      title="Resend invitation"
      titleColor="accent"
      subtitle="A new code replaces the last one"
      trailing={isSending && <Spinner />}
      hasChevron={false}
      onPress={sendInvitation}
    />
  );
}
