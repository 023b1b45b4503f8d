import {ConflictError} from './errors.js';
import {hashText} from './hash.js';

function isEmpty(value) {
  return value == null || value === false || value.length === 0;
}

function canonicalizeValue(value) {
  if (Array.isArray(value)) {
    return value.map(canonicalizeValue);
  }
  return value?.constructor === Object
    ? Object.keys(value)
        .sort()
        .filter(key => !isEmpty(value[key]))
        .map(key => [key, canonicalizeValue(value[key])])
    : value;
}

/**
 * Hashes a parsed request `body`. Key order and the values of omitted fields
 * (null, false, an empty list) are ignored, so that a schema can gain an optional
 * field without changing a stored hash.
 */
export function hashBody(body) {
  return hashText(JSON.stringify(canonicalizeValue(body)));
}

/** Throws a 409 unless a repeated idempotency key came with its original body, which has one of `bodyHashes`. */
export function assertSameBody(storedBodyHash, ...bodyHashes) {
  if (!bodyHashes.some(bodyHash => storedBodyHash.equals(bodyHash))) {
    throw new ConflictError(
      'idempotency_key_reused',
      'This was already sent with different details.',
    );
  }
}

/** Creates the handler of a POST whose `addRecord(context, body, params)` returns `{record, isRepeat}`. */
export function createAdditionHandler(addRecord) {
  return async ({context, body, params}, reply) => {
    const {record, isRepeat} = await addRecord(context, body, params);
    reply.code(isRepeat ? 200 : 201);
    return record;
  };
}
