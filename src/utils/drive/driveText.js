import {MAX_DRIVE_HOURS} from '@tallyday/domain/drive/drive';

/** What each failure of the recorder means. `hasSetting` if the app's settings page fixes it. */
export const FAILURE_TEXTS = {
  denied: {
    title: 'Tallyday cannot use your location',
    message: 'To record a drive, allow location while using the app.',
    hasSetting: true,
  },
  approximate: {
    title: 'Your location is approximate',
    message: 'To record a drive, turn on precise location for Tallyday.',
    hasSetting: true,
  },
  disabled: {
    title: 'Location is turned off',
    message: 'Nothing is measured until you turn it on.',
  },
  interrupted: {
    title: 'Your phone paused the recording',
    message: 'Nothing is measured until it starts again.',
  },
  storage: {
    title: 'This phone cannot save the drive',
    message: 'Free some space, and do not close Tallyday until you submit it.',
  },
};

export const END_REASON_TEXTS = {
  finished: 'Drive finished',
  timeout: `Stopped after ${MAX_DRIVE_HOURS} hours`,
  signOut: 'Stopped when you were signed out',
};
