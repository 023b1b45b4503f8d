import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {accountEndpoints} from '../../services/account.service';
import {showSuccessToast} from '../../utils/ui/toast';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';

export function SignInSection() {
  const {navigate} = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [endOtherSessions] = accountEndpoints.endOtherSessions.useMutation();

  async function signOutOtherDevices() {
    await endOtherSessions().unwrap();
    showSuccessToast('Other devices are signed out');
  }

  return (
    <>
      <ListSection title="Sign-in and privacy">
        <ListRow
          icon="lock"
          title="Change password"
          onPress={() => navigate('AccountPassword')}
        />
        <ListRow
          icon="mail"
          title="Change e-mail"
          onPress={() => navigate('AccountEmail')}
        />
        <ListRow
          icon="smartphone"
          title="Sign out other devices"
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          icon="shield"
          title="Privacy"
          onPress={() => navigate('Privacy')}
        />
        <ListRow
          icon="trash-2"
          iconTone="danger"
          title="Delete account"
          titleColor="danger"
          onPress={() => navigate('AccountDeletion')}
        />
      </ListSection>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out other devices?"
          message="You stay signed in here. What they have not sent yet waits until you sign in there again."
          confirmLabel="Sign them out"
          onConfirm={signOutOtherDevices}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
