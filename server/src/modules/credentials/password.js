import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';
import {createFairLimiter} from '../../lib/concurrency.js';

// A hash takes 19 MiB and one of the process's four libuv threads, which file I/O
// and DNS lookups need too. Callers without a company share the key null.
const limitHashing = createFairLimiter({capacity: 2, share: 1});

let dummyHash;

// Keyboards differ in how they compose accents.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** Argon2id. */
export function hashPassword(password, companyId = null) {
  return limitHashing(companyId, () => hash(normalizePassword(password)));
}

/**
 * Every failure computes one hash and waits once in the queue without a company,
 * with or without a `passwordHash`, so timing reveals no account.
 */
export async function verifyPassword(passwordHash, password, companyId = null) {
  const isCorrect = await limitHashing(companyId, async () => {
    dummyHash ??= await hash(randomUUID());
    return verify(passwordHash ?? dummyHash, normalizePassword(password));
  });
  if (!isCorrect && companyId !== null) {
    await limitHashing(null, () => {});
  }
  return isCorrect;
}
