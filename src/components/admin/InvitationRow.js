import {useAction} from '../../hooks/useAction';
import {peopleEndpoints} from '../../services/people.service';
import {showSuccessToast} from '../../utils/toast';
import {ListRow} from '../ListRow';
import {Spinner} from '../Spinner';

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
