import {migrateToVersion2} from './version2';

/** The step at index `n` converts an entry of version `n + 1` to the next version. */
export const ENTRY_MIGRATIONS = [migrateToVersion2];
