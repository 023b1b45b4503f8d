import {randomUUID} from 'node:crypto';
import {hash, verify} from '@node-rs/argon2';

let dummyHash;

/** Argon2id. Keyboards differ in how they compose accents, hence NFKC. */
export function hashPassword(password) {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash`, so timing reveals no account. */
export async function verifyPassword(passwordHash, password) {
  dummyHash ??= await hashPassword(randomUUID());
  return verify(passwordHash ?? dummyHash, password.normalize('NFKC'));
}
