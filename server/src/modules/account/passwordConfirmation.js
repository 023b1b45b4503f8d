import {ValidationError} from '../../lib/errors.js';
import {findPasswordHash} from '../credentials/account.repository.js';
import {verifyPasswordWithLockout} from '../credentials/lockout.js';

/**
 * Throws a 422 unless `body[field]` is the caller's password; a 401 would sign them
 * out. Hashing is slow, so this runs before a command opens its transaction.
 */
export async function confirmPassword(context, body, field = 'password') {
  const {database, actor} = context;
  const isCorrect = await verifyPasswordWithLockout(context, {
    key: ['password-confirmation', actor.id],
    passwordHash: await findPasswordHash(database, actor.companyId, actor.id),
    password: body[field],
    companyId: actor.companyId,
  });
  if (!isCorrect) {
    throw new ValidationError({[field]: 'This password is wrong.'});
  }
}
