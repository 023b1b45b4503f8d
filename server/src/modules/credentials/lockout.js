import {verifyPassword} from './password.js';
import {createRateLimit} from './rateLimit.js';

/**
 * Returns whether `password` matches `passwordHash`, which may be undefined, or
 * throws a 429 after 10 failures for `key`. Failures count against one hash, so a
 * new password ends the lockout.
 */
export async function verifyPasswordWithLockout(
  context,
  {key, passwordHash, password, companyId},
) {
  const failureLimit = createRateLimit(context, {
    key: [...key, passwordHash],
    maxAttempts: 10,
    windowMinutes: 15,
    getMessage: waitText =>
      `Too many wrong passwords. Try again in ${waitText}, or reset your password.`,
  });
  await failureLimit.assertAvailable();
  if (!(await verifyPassword(passwordHash, password, companyId))) {
    await failureLimit.recordAttempt();
    return false;
  }
  // Concurrent guesses all pass the first check.
  await failureLimit.assertAvailable();
  return true;
}
