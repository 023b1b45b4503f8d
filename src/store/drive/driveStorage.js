// `drive.<employeeId>` holds `{version, revision, drive}`, and is written when
// anything but `drive.progress` changes. Other fixes write only
// `drive.<employeeId>.progress`, which counts while its `revision` is the same.
import {nanoid} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';

const FORMAT_VERSION = 1;

const pointSchema = z.object({lat: z.number(), lng: z.number()});

const legSchema = z.object({
  startedAtMs: z.number(),
  endedAtMs: z.number(),
  endPoint: pointSchema,
  distanceM: z.number(),
  gapSeconds: z.number(),
  poorSignalM: z.number(),
});

const progressSchema = z.object({
  track: z.looseObject({filter: z.looseObject({}), distanceM: z.number()}),
  openLeg: legSchema.nullable(),
});

const driveRecordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  revision: z.string(),
  drive: z.object({
    id: z.string(),
    startedAtMs: z.number(),
    endReason: z.enum(['finished', 'timeout', 'signOut']).nullable(),
    origin: pointSchema.nullable(),
    legs: z.array(legSchema),
    progress: progressSchema.nullable(),
    namedStops: z.array(pointSchema.extend({name: z.string()})),
    sentEntryIds: z.array(z.string()),
  }),
});

const progressRecordSchema = z.object({
  revision: z.string(),
  progress: progressSchema,
});

function parseRecord(schema, text) {
  try {
    return text ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}

export function createDriveStorage(keyValueStorage, employeeId) {
  const driveKey = `drive.${employeeId}`;
  const progressKey = `${driveKey}.progress`;
  const runSerially = pLimit(1);
  let savedRecord = null;

  async function readDrive() {
    savedRecord = parseRecord(
      driveRecordSchema,
      await keyValueStorage.getItem(driveKey),
    );
    if (!savedRecord) {
      return null;
    }
    const progressRecord = parseRecord(
      progressRecordSchema,
      await keyValueStorage.getItem(progressKey),
    );
    return progressRecord?.revision === savedRecord.revision
      ? {...savedRecord.drive, progress: progressRecord.progress}
      : savedRecord.drive;
  }

  async function writeDrive(drive) {
    const progress = drive?.progress;
    if (progress && shallowEqual(drive, {...savedRecord?.drive, progress})) {
      await keyValueStorage.setItem(
        progressKey,
        JSON.stringify({revision: savedRecord.revision, progress}),
      );
      return;
    }
    const record = drive && {
      version: FORMAT_VERSION,
      revision: nanoid(),
      drive,
    };
    await (record
      ? keyValueStorage.setItem(driveKey, JSON.stringify(record))
      : keyValueStorage.removeItem(driveKey));
    savedRecord = record;
    await keyValueStorage.removeItem(progressKey);
  }

  return {
    loadDrive: () => runSerially(readDrive),
    /** A null `drive` deletes the stored one. */
    saveDrive: drive => runSerially(writeDrive, drive),
  };
}
