import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {openSettings, requestNotifications} from 'react-native-permissions';
import {lightTheme} from '../theme/tokens';
import {
  checkLocationAccess,
  requestPreciseLocationAccess,
} from './locationPermission';

// iOS needs no service: the library enables background updates when Info.plist
// lists the location background mode.
const IS_ANDROID = Platform.OS === 'android';

const WATCH_OPTIONS = {
  accuracy: {android: 'high', ios: 'best'},
  // The default of 100 m would cut corners, and deliver no fix at rest. -1 is
  // kCLDistanceFilterNone, and Android rejects a negative value.
  distanceFilter: IS_ANDROID ? 0 : -1,
  interval: 2000,
  fastestInterval: 1000,
  // The dialog would reopen each time that closing it activates the app.
  showLocationDialog: false,
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

const SERVICE_OPTIONS = {
  taskName: 'RecordDrive',
  taskTitle: 'Recording your drive',
  taskDesc: 'Open Tallyday to finish it.',
  taskIcon: {name: 'ic_recording', type: 'drawable'},
  color: lightTheme.colors.button,
  foregroundServiceType: ['location'],
};

// iOS reports disabled location and a brief loss of signal with the same code.
const IOS_DISABLED_MESSAGE = 'Location service is turned off';

let watchId = null;

const getAccessFailure = access => (access === 'precise' ? null : access);

function getErrorFailure({code, message}) {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'denied';
  }
  return IS_ANDROID || message === IOS_DISABLED_MESSAGE ? 'disabled' : null;
}

function convertPosition({timestamp, coords}) {
  return {
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed >= 0 ? coords.speed : null,
  };
}

function watchPosition({onFix, onFailure}) {
  // iOS begins with a cached position of any age. Android's timestamps can come
  // from the satellites, so they cannot be compared with the phone's clock.
  let minTimestampMs = IS_ANDROID ? 0 : Date.now();
  Geolocation.clearWatch(watchId);
  watchId = Geolocation.watchPosition(
    position => {
      if (position.timestamp >= minTimestampMs) {
        minTimestampMs = 0;
        onFix(convertPosition(position));
      }
    },
    error => {
      const failure = getErrorFailure(error);
      if (failure) {
        onFailure(failure);
      }
    },
    WATCH_OPTIONS,
  );
}

export const locationTracker = {
  async requestPermission() {
    const failure = getAccessFailure(await requestPreciseLocationAccess());
    if (IS_ANDROID && !failure) {
      // The service also runs if this is refused, with its notification hidden.
      await requestNotifications().catch(() => {});
    }
    return failure;
  },

  async startTracking({onFix, onFailure}) {
    try {
      // Android 14 crashes a location service that starts without the permission.
      const failure = getAccessFailure(await checkLocationAccess());
      if (failure) {
        onFailure(failure);
        return;
      }
      if (IS_ANDROID && !BackgroundService.isRunning()) {
        // The service lasts until its task resolves or `stop` is called.
        await BackgroundService.start(
          () => new Promise(() => {}),
          SERVICE_OPTIONS,
        );
      }
      watchPosition({onFix, onFailure});
    } catch {
      // Android refuses the service once the app has left the foreground.
      onFailure('interrupted');
    }
  },

  async stopTracking() {
    Geolocation.clearWatch(watchId);
    if (IS_ANDROID) {
      await BackgroundService.stop();
    }
  },

  openSettings: () => openSettings('application'),
};
