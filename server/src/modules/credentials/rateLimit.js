import {formatCount} from '@tallyday/domain/common/format';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {RateLimitError} from '../../lib/errors.js';
import {hashText} from '../../lib/hash.js';
import {
  findAttempts,
  insertAttempt,
  lockAttempts,
} from './rateLimit.repository.js';

const ROUND_UP = {roundingMethod: 'ceil'};

/**
 * A sliding window of `maxAttempts` per `windowMinutes` for the values of `key`.
 * `getMessage(waitText)` words its 429, given a text such as "15 minutes".
 */
export function createRateLimit(
  {database, now},
  {
    key,
    maxAttempts,
    windowMinutes,
    getMessage = waitText => `Too many attempts. Try again in ${waitText}.`,
  },
) {
  const keyHash = hashText(JSON.stringify(key));

  async function assertAvailable(queryRunner = database) {
    const {count, earliestExpiry} = await findAttempts(
      queryRunner,
      keyHash,
      now,
    );
    if (count >= maxAttempts) {
      const waitMinutes = differenceInMinutes(earliestExpiry, now, ROUND_UP);
      throw new RateLimitError(getMessage(formatCount(waitMinutes, 'minute')), {
        retryAfterSeconds: differenceInSeconds(earliestExpiry, now, ROUND_UP),
      });
    }
  }

  return {
    assertAvailable,

    /** Counts one attempt. At the limit it counts none, and throws. */
    recordAttempt: () =>
      database.runTransaction(async transaction => {
        await lockAttempts(transaction, keyHash);
        await assertAvailable(transaction);
        await insertAttempt(
          transaction,
          keyHash,
          addMinutes(now, windowMinutes),
        );
      }),
  };
}
