import {mergeObjects} from '@tallyday/domain/common/collections';
import {parseFields} from '@tallyday/domain/common/validation';
import {getUploadId} from '@tallyday/domain/uploads/upload';
import {parseInput} from '../../lib/errors.js';
import {assertSameBody, hashBody} from '../../lib/idempotency.js';
import {hashVersion1Fields} from './version1Hash.js';

function getSchemas({requestRegistry, actor}, {type}) {
  return requestRegistry
    .getHandler(type)
    .getSchemas(actor.currencyDigits, actor.distanceUnit);
}

function mapToStoredFields(
  {requestRegistry},
  {type, attachments, sourceRequestId},
  fields,
) {
  return {
    ...requestRegistry.getHandler(type).mapToStoredFields(fields),
    uploadIds: attachments?.map(getUploadId) ?? [],
    sourceRequestId,
  };
}

/** Returns the stored fields of `input`, parsed as a `draft` or a `submission`, or throws a 422. */
export function parseRequestInput(context, input, schemaName) {
  const fields = parseInput(getSchemas(context, input)[schemaName], input);
  return mapToStoredFields(context, input, fields);
}

/** Hashes only the known fields that `body` has, so that no schema default enters the hash. */
export function hashRequestBody(context, body) {
  const {type, isDraft, attachments, sourceRequestId} = body;
  const {value = {}} = parseFields(getSchemas(context, body).draft, body);
  const sentEntries = Object.entries(value).filter(
    ([name]) => body[name] != null,
  );
  const commonFields = {type, isDraft, attachments, sourceRequestId};
  return hashBody(mergeObjects(Object.fromEntries(sentEntries), commonFields));
}

/** Throws a 409 unless `body` has the fields with which `stored` was created. */
export function assertSameRequestBody(context, stored, body) {
  const {type, isDraft} = body;
  const {value = {}} = parseFields(getSchemas(context, body).draft, body);
  assertSameBody(
    stored.bodyHash,
    hashRequestBody(context, body),
    hashVersion1Fields({
      ...mapToStoredFields(context, body, value),
      type,
      isDraft,
    }),
  );
}
