import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useServices} from '../../hooks/common/useServices';
import {showSuccessToast} from '../../utils/ui/toast';
import {ConfirmSheet} from '../ui/ConfirmSheet';
import {TextAction} from '../ui/TextAction';

export function DiscardDriveAction() {
  const navigation = useNavigation();
  const {driveRecorder} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discardDrive() {
    await driveRecorder.discardDrive();
    navigation.goBack();
    showSuccessToast('Drive discarded');
  }

  return (
    <>
      <TextAction label="Discard" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Discard this drive?"
          message="Its stops and distances are deleted from this phone. This cannot be undone."
          cancelLabel="Keep it"
          confirmLabel="Discard"
          onConfirm={discardDrive}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
