import {useNavigation} from '@react-navigation/native';
import {useAction} from '../../hooks/common/useAction';
import {useInviteEveryone} from '../../hooks/imports/useInviteEveryone';
import {joinDetails} from '../../utils/common/text';
import {formatPeopleCount} from '../../utils/imports/importRows';
import {ActionButton} from '../ui/ActionButton';
import {Banner} from '../ui/Banner';
import {EmptyPlaceholder} from '../ui/EmptyPlaceholder';
import {OfflineBanner} from '../ui/OfflineBanner';
import {ScreenLayout} from '../ui/ScreenLayout';
import {TextAction} from '../ui/TextAction';

export function ImportResult({title, rowGroups: {create, update}}) {
  const navigation = useNavigation();
  const {uninvitedCount, inviteEveryone} = useInviteEveryone();
  // The count is refetched after the import, and may not have arrived yet.
  const inviteeCount = Math.max(uninvitedCount, create.length);
  const showPeople = () => navigation.popTo('People');
  const [inviteAndLeave, isInviting] = useAction(async () => {
    await inviteEveryone();
    if (navigation.isFocused()) {
      showPeople();
    }
  });
  const footer =
    inviteeCount > 0 ? (
      <>
        <ActionButton
          icon="mail"
          label="Invite everyone"
          isBusy={isInviting}
          onPress={inviteAndLeave}
        />
        <TextAction label="Not now" onPress={showPeople} />
      </>
    ) : (
      <ActionButton label="Done" onPress={showPeople} />
    );
  return (
    <ScreenLayout title={title} footer={footer}>
      <Banner
        tone="success"
        title="Imported"
        message={
          joinDetails(
            create.length > 0 && `${formatPeopleCount(create.length)} added`,
            update.length > 0 && `${formatPeopleCount(update.length)} updated`,
          ) || 'Everything in the file is saved.'
        }
      />
      {inviteeCount > 0 && (
        <>
          <OfflineBanner message="Inviting needs a connection." />
          <EmptyPlaceholder
            icon="mail"
            title={`${formatPeopleCount(inviteeCount)} not invited yet`}
            message="Each gets an e-mail with a code to set their password. You can also invite them later, from People."
          />
        </>
      )}
    </ScreenLayout>
  );
}
