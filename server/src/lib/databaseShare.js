import {createFairLimiter, createKeyedLimiter} from './concurrency.js';
import {describeStatement, QueryRunner} from './databaseQueries.js';

/**
 * A company may use a quarter of the pool for each of its reads, its writes and
 * its commands. They queue separately, so commands that wait for an advisory lock
 * delay no punch, and writes that wait for a row lock delay no read.
 */
export function createShareLimiters(poolSize, timeoutMs) {
  const share = Math.floor(poolSize / 4);
  return {
    share,
    limitReads: createKeyedLimiter({capacity: share, timeoutMs}),
    limitWrites: createKeyedLimiter({capacity: share, timeoutMs}),
    limitCommands: createFairLimiter({
      capacity: poolSize - share,
      share,
      timeoutMs,
    }),
  };
}

/** One company's access to `database`. A call beyond its share waits without a connection. */
export class DatabaseShare extends QueryRunner {
  constructor(database, companyId) {
    super(database.client);
    this.database = database;
    this.companyId = companyId;
  }

  getCompanyShare(companyId) {
    return this.database.getCompanyShare(companyId);
  }

  queryRows({text, values}) {
    const {limitReads, limitWrites} = this.database.limiters;
    const limit = describeStatement(text).isWrite ? limitWrites : limitReads;
    return limit(this.companyId, () => super.queryRows({text, values}));
  }

  runTransaction(callback) {
    return this.database.limiters.limitWrites(this.companyId, () =>
      this.database.runTransaction(callback),
    );
  }

  /** For a `callback` that calls `lockEmployee`. */
  runEmployeeTransaction(callback) {
    return this.database.limiters.limitCommands(this.companyId, () =>
      this.database.runTransaction(callback),
    );
  }

  /** For a `callback` that calls `lockCompany`. It takes the whole share, so no waiter holds a connection. */
  runCompanyTransaction(callback) {
    const {limitCommands, share} = this.database.limiters;
    return limitCommands(
      this.companyId,
      () => this.database.runTransaction(callback, {isBulk: true}),
      share,
    );
  }
}
