import {ConflictError} from './errors.js';
import {hashText} from './hash.js';

/** Hashes a flat request `body`, ignoring key order and null values. */
export function hashBody(body) {
  const entries = Object.keys(body)
    .sort()
    .filter(key => body[key] != null)
    .map(key => [key, body[key]]);
  return hashText(JSON.stringify(entries));
}

/** Throws a 409 unless a repeated idempotency key came with its original body. */
export function assertSameBody(storedBodyHash, bodyHash) {
  if (!storedBodyHash.equals(bodyHash)) {
    throw new ConflictError(
      'idempotency_key_reused',
      'This was already sent with different details.',
    );
  }
}
