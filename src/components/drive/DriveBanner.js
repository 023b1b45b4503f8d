import {useNavigation} from '@react-navigation/native';
import {useDrive} from '../../hooks/drive/useDrive';
import {mileageEndpoints} from '../../services/mileage.service';
import {DriveStatusRow} from './DriveStatusRow';

/** Home's link to a drive that is being recorded or awaits submission. */
export function DriveBanner() {
  const navigation = useNavigation();
  const driveState = useDrive();
  // A drive that starts offline takes its stops' names from this snapshot.
  mileageEndpoints.getMileageSuggestions.useQuerySubscription();
  return (
    driveState.drive && (
      <DriveStatusRow
        {...driveState}
        onPress={() => navigation.navigate('Drive')}
      />
    )
  );
}
