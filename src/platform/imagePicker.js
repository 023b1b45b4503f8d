import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1800,
  maxHeight: 1800,
  quality: 0.7,
  // Converts HEIC, which the server cannot decode, to JPEG.
  assetRepresentationMode: 'compatible',
};

// Both photo pickers and Android's camera run in a system process, which needs
// no permission from the app.
const needsPermission = source => source === 'camera' && Platform.OS === 'ios';

export const imagePicker = {
  isDenied: async source =>
    needsPermission(source) &&
    (await check(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED,

  async pickImages({source, limit}) {
    // launchCamera does not check the permission on iOS.
    if (
      needsPermission(source) &&
      (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
    ) {
      return {status: 'denied'};
    }
    const {didCancel, errorCode, assets} = await (source === 'camera'
      ? launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'})
      : launchImageLibrary({...PHOTO_OPTIONS, selectionLimit: limit}));
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode) {
      throw new Error(
        errorCode === 'camera_unavailable'
          ? 'The camera is not available on this phone.'
          : 'The photo could not be added. Try again.',
      );
    }
    // iOS returns an empty image, and a URI with no file, if a download fails.
    if (assets.some(({width}) => width === 0)) {
      throw new Error(
        'A photo that you chose is not stored on this phone. Go online to download it, or choose another.',
      );
    }
    // Android 12 and earlier can ignore `selectionLimit`.
    return {status: 'picked', uris: assets.slice(0, limit).map(({uri}) => uri)};
  },
};
