import {useAction} from '../../hooks/common/useAction';
import {useServices} from '../../hooks/common/useServices';
import {FAILURE_TEXTS} from '../../utils/drive/driveText';
import {Banner} from '../ui/Banner';

/** Explains a `failure` of the recorder, followed by `hint`. */
export function DriveFailureBanner({failure, hint}) {
  const {driveRecorder, platform} = useServices();
  const {title, message, hasSetting} = FAILURE_TEXTS[failure];
  const [resolveFailure] = useAction(
    hasSetting
      ? platform.locationTracker.openSettings
      : driveRecorder.retryAfterFailure,
  );
  return (
    <Banner
      tone="warning"
      title={title}
      message={hint ? `${message} ${hint}` : message}
      action={{
        label: hasSetting ? 'Settings' : 'Try again',
        onPress: resolveFailure,
      }}
    />
  );
}
