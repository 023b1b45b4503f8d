import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The releases that have a directory in `fixtures/`. */
export const RELEASES = ['1.0.0', '2.0.0'];

export const MIGRATION_DIRECTORY = path.join(
  import.meta.dirname,
  '../../server/migrations',
);

export function hashMigration(fileName) {
  return createHash('sha256')
    .update(readFileSync(path.join(MIGRATION_DIRECTORY, fileName)))
    .digest('hex');
}

export function getFixturePath(release, ...segments) {
  return path.join(import.meta.dirname, 'fixtures', release, ...segments);
}

export function readFixtureText(release, fileName) {
  return readFileSync(getFixturePath(release, fileName), 'utf8');
}

export function readFixtureJson(release, fileName) {
  return JSON.parse(readFixtureText(release, fileName));
}

/** Parses a file that has one JSON value per line. */
export function readFixtureLines(release, fileName) {
  return readFixtureText(release, fileName)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

/** Masks the UUIDs in `value` that the recorded database lacks, as they differ between runs. */
export function maskGeneratedIds(release, value) {
  const storedIds = new Set(
    readFixtureText(release, 'database.sql').match(UUID_PATTERN),
  );
  return JSON.parse(
    JSON.stringify(value).replace(UUID_PATTERN, id =>
      storedIds.has(id) ? id : '<generated>',
    ),
  );
}
