import {NativeModules, Platform} from 'react-native';
import {imagePicker} from './imagePicker';

const {ImagePicker, RNPermissions} = NativeModules;

const takePhoto = () => imagePicker.pickImages({source: 'camera', limit: 1});

function setPermissionStatus(checkedStatus, requestedStatus = checkedStatus) {
  RNPermissions.check.mockReturnValue(checkedStatus);
  RNPermissions.request.mockReturnValue(requestedStatus);
}

beforeEach(() => {
  // The library reports a permission that was never requested as 'denied'.
  setPermissionStatus('denied', 'granted');
  ImagePicker.launchCamera.mockImplementation((options, callback) =>
    callback({assets: [{uri: 'file:///camera.jpg'}]}),
  );
});

test('offers the camera before its first prompt, and downsizes the photo', async () => {
  expect(await imagePicker.isDenied('camera')).toBe(false);
  expect(await takePhoto()).toEqual({
    status: 'picked',
    uris: ['file:///camera.jpg'],
  });
  expect(ImagePicker.launchCamera.mock.lastCall[0]).toMatchObject({
    maxWidth: 1800,
    maxHeight: 1800,
    quality: 0.7,
    saveToPhotos: false,
  });
});

test('depends on the camera permission on iOS only', async () => {
  setPermissionStatus('blocked');
  expect([
    await imagePicker.isDenied('camera'),
    (await takePhoto()).status,
  ]).toEqual(
    Platform.select({android: [false, 'picked'], ios: [true, 'denied']}),
  );
});

test('picks at most `limit` library photos, without a permission', async () => {
  setPermissionStatus('blocked');
  ImagePicker.launchImageLibrary.mockImplementation((options, callback) =>
    callback({
      assets: [{uri: 'file:///1'}, {uri: 'file:///2'}, {uri: 'file:///3'}],
    }),
  );
  expect(await imagePicker.isDenied('library')).toBe(false);
  expect(await imagePicker.pickImages({source: 'library', limit: 2})).toEqual({
    status: 'picked',
    uris: ['file:///1', 'file:///2'],
  });
});

test('rejects an iCloud photo that was not downloaded', async () => {
  ImagePicker.launchImageLibrary.mockImplementation((options, callback) =>
    callback({assets: [{uri: 'file:///missing.jpg', width: 0, height: 0}]}),
  );
  await expect(
    imagePicker.pickImages({source: 'library', limit: 1}),
  ).rejects.toThrow('not stored on this phone');
});

test('reports a cancellation', async () => {
  ImagePicker.launchCamera.mockImplementation((options, callback) =>
    callback({didCancel: true}),
  );
  expect(await takePhoto()).toEqual({status: 'cancelled'});
});

test.each([
  ['camera_unavailable', 'The camera is not available on this phone.'],
  ['others', 'The photo could not be added. Try again.'],
])(
  'rejects the error code %s with a message for the user',
  async (errorCode, message) => {
    ImagePicker.launchCamera.mockImplementation((options, callback) =>
      callback({errorCode}),
    );
    await expect(takePhoto()).rejects.toThrow(message);
  },
);
