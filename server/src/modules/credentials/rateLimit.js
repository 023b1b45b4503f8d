import {addMinutes} from 'date-fns/addMinutes';
import {RateLimitError} from '../../lib/errors.js';
import {hashText} from '../../lib/hash.js';
import {
  countAttempts,
  insertAttempt,
  lockAttempts,
} from './rateLimit.repository.js';

/** A sliding window of `maxAttempts` per `windowMinutes` for the values of `key`. */
export function createRateLimit(
  {database, now},
  {key, maxAttempts, windowMinutes},
) {
  const keyHash = hashText(JSON.stringify(key));
  const isExhausted = async queryRunner =>
    (await countAttempts(queryRunner, keyHash, now)) >= maxAttempts;

  /** Counts one attempt; returns false, and counts none, at the limit. */
  const tryRecordAttempt = () =>
    database.runTransaction(async transaction => {
      await lockAttempts(transaction, keyHash);
      if (await isExhausted(transaction)) {
        return false;
      }
      await insertAttempt(transaction, keyHash, addMinutes(now, windowMinutes));
      return true;
    });

  return {
    tryRecordAttempt,

    async recordAttempt() {
      if (!(await tryRecordAttempt())) {
        throw new RateLimitError();
      }
    },

    async assertAvailable() {
      if (await isExhausted(database)) {
        throw new RateLimitError();
      }
    },
  };
}
