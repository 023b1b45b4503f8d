import {DiscardDriveAction} from '../../components/drive/DiscardDriveAction';
import {DriveFailureBanner} from '../../components/drive/DriveFailureBanner';
import {DriveHeadline} from '../../components/drive/DriveHeadline';
import {DriveStops} from '../../components/drive/DriveStops';
import {ActionButton} from '../../components/ui/ActionButton';
import {Banner} from '../../components/ui/Banner';
import {EmptyPlaceholder} from '../../components/ui/EmptyPlaceholder';
import {ScreenLayout} from '../../components/ui/ScreenLayout';
import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {useDrive} from '../../hooks/drive/useDrive';
import {useDriveContext} from '../../hooks/drive/useDriveContext';
import {
  getTripFormRoute,
  getVisibleRoute,
  isRecording,
  listUnsentTrips,
} from '../../utils/drive/driveTrips';
import {waitForDoubleTapWindow} from '../../utils/common/doubleTap';

export function DriveScreen({navigation}) {
  const {driveRecorder} = useServices();
  const driveState = useDrive();
  const {drive, trips, failure} = driveState;
  const context = useDriveContext(drive);
  const openForm = trip =>
    navigation.replace(...getTripFormRoute(trip, context));

  const [finishDrive, isFinishing] = useAction(async () => {
    const [finishedDrive] = await Promise.all([
      driveRecorder.finishDrive(),
      // The form has Submit where this screen has Finish.
      waitForDoubleTapWindow(),
    ]);
    const unsentTrips = listUnsentTrips(finishedDrive);
    if (unsentTrips.length === 1 && navigation.isFocused()) {
      openForm(unsentTrips[0]);
    }
  });

  if (!drive) {
    return (
      <ScreenLayout title="Your drive">
        <EmptyPlaceholder
          icon="navigation"
          title="No drive was recorded"
          message="Recording has stopped. You can enter the trip yourself."
          action={{
            label: 'Log a trip',
            onPress: () => navigation.replace('RequestForm', {type: 'mileage'}),
          }}
        />
      </ScreenLayout>
    );
  }
  const route = getVisibleRoute(drive, trips);
  const isActive = isRecording(drive) || isFinishing;
  return (
    <ScreenLayout
      title={isActive ? 'Recording' : 'Your drive'}
      headerAction={<DiscardDriveAction />}
      footer={
        isActive ? (
          <ActionButton
            label="Finish"
            icon="square"
            isBusy={isFinishing}
            onPress={finishDrive}
          />
        ) : (
          <ActionButton
            label="Review and submit"
            onPress={() => openForm(trips[0])}
          />
        )
      }>
      {failure && <DriveFailureBanner failure={failure} />}
      {trips.length > 1 && (
        <Banner
          title={`This drive is sent as ${trips.length} trips`}
          message="It is too long for one. After you submit a trip, the rest waits on Home."
        />
      )}
      <DriveHeadline driveState={driveState} route={route} context={context} />
      <DriveStops drive={drive} route={route} context={context} />
    </ScreenLayout>
  );
}
