import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAction} from '../../hooks/common/useAction';
import {useDrive} from '../../hooks/drive/useDrive';
import {ListRow} from '../ui/ListRow';
import {ListSection} from '../ui/ListSection';
import {DriveFailureBanner} from './DriveFailureBanner';
import {DriveStatusRow} from './DriveStatusRow';

/** The trip form's row that starts a drive, or opens the one that exists. */
export function RecordDriveRow() {
  const navigation = useNavigation();
  const driveState = useDrive();
  const [startFailure, setStartFailure] = useState(null);
  const openDrive = () => navigation.replace('Drive');
  const [startDrive] = useAction(async () => {
    const failure = await driveState.startDrive();
    setStartFailure(failure);
    if (!failure && navigation.isFocused()) {
      openDrive();
    }
  });
  if (driveState.drive) {
    return <DriveStatusRow {...driveState} onPress={openDrive} />;
  }
  return (
    <>
      <ListSection>
        <ListRow
          icon="play"
          iconTone="accent"
          title="Record my drive"
          subtitle="Measures each stop for you"
          onPress={startDrive}
        />
      </ListSection>
      {startFailure && (
        <DriveFailureBanner
          failure={startFailure}
          hint="You can still enter the trip below."
        />
      )}
    </>
  );
}
