import {migrateToVersion2} from './version2';
import {migrateToVersion3} from './version3';

/** The step at index `n` converts an entry of version `n + 1` to the next version. */
export const ENTRY_MIGRATIONS = [migrateToVersion2, migrateToVersion3];
