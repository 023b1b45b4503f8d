import {NativeModules, Platform} from 'react-native';
import {files} from '../test/fileSystemModule';
import {documentPicker} from './documentPicker';

const {RNDocumentPicker} = NativeModules;

const rejectPick = code =>
  RNDocumentPicker.pick.mockRejectedValue(
    Object.assign(new Error(code), {code}),
  );

beforeEach(() => {
  files.clear();
  RNDocumentPicker.pick.mockResolvedValue([
    {
      uri: 'content://documents/7',
      name: 'Staff #1.csv',
      type: 'text/csv',
      size: 3,
    },
  ]);
  RNDocumentPicker.keepLocalCopy.mockImplementation(async () => {
    files.set('/cache/a b/spreadsheet', 'a,b');
    return [{status: 'success', localUri: 'file:///cache/a%20b/spreadsheet'}];
  });
});

test('gives an upload part for its only copy of the file', async () => {
  await documentPicker.pickSpreadsheet();
  expect(await documentPicker.pickSpreadsheet()).toMatchObject({
    name: 'Staff #1.csv',
    size: 3,
    uploadPart: {uri: 'file:///cache/picked-spreadsheet'},
  });
  expect([...files]).toEqual([['/cache/picked-spreadsheet', 'a,b']]);
  expect(RNDocumentPicker.pick.mock.lastCall[0].type).toContain(
    Platform.select({
      android: 'text/comma-separated-values',
      ios: 'public.comma-separated-values-text',
    }),
  );
});

test('gives null when the picker is cancelled', async () => {
  rejectPick('OPERATION_CANCELED');
  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

test('explains a picker that fails, and a file that cannot be copied', async () => {
  RNDocumentPicker.keepLocalCopy.mockResolvedValue([{status: 'error'}]);
  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('Download it');
  rejectPick('UNABLE_TO_OPEN_FILE_TYPE');
  await expect(documentPicker.pickSpreadsheet()).rejects.toThrow('Try again');
});
