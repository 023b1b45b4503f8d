import {useState} from 'react';
import {useInviteEveryone} from '../../hooks/imports/useInviteEveryone';
import {formatPeopleCount} from '../../utils/imports/importRows';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

/** Shows only while an imported person has had no invitation. */
export function InviteEveryoneSection() {
  const {uninvitedCount, inviteEveryone} = useInviteEveryone();
  const [isConfirming, setIsConfirming] = useState(false);
  const peopleText = formatPeopleCount(uninvitedCount);
  return (
    <>
      <ListSection>
        {uninvitedCount > 0 && (
          <ListRow
            icon="mail"
            iconTone="accent"
            title="Invite everyone"
            titleColor="accent"
            subtitle={`${peopleText} not invited yet`}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ListSection>
      {isConfirming && (
        <ConfirmSheet
          title={`Invite ${peopleText}?`}
          message="Each gets an e-mail with a code to set their password."
          confirmLabel="Invite"
          onConfirm={inviteEveryone}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
