import {z} from 'zod';
import {formatMoney} from '../common/format.js';
import {uploadUrlSchema} from '../uploads/upload.js';
import {
  addRules,
  createOptionalSchema,
  findFutureDateError,
  optionalNoteSchema,
  createIdSchema,
  createMoneySchema,
  createTextSchema,
  dateSchema,
  MAX_NOTE_LENGTH,
} from '../common/validation.js';

export const MAX_RECEIPT_COUNT = 5;
export const CATEGORY_MESSAGE = 'Choose a category from the list.';

const RECEIPT_MESSAGE = 'Add a photo of the receipt.';

const categoryIdSchema = createIdSchema(CATEGORY_MESSAGE);

function createReceiptsSchema(attachmentSchema) {
  return z
    .array(attachmentSchema, RECEIPT_MESSAGE)
    .max(MAX_RECEIPT_COUNT, `Add at most ${MAX_RECEIPT_COUNT} photos.`);
}

function findCategoryErrors(amount, category, currency) {
  if (!category) {
    return {categoryId: CATEGORY_MESSAGE};
  }
  const {name, capPerClaim} = category;
  return capPerClaim !== null && amount > capPerClaim
    ? {
        amount: `${name} is capped at ${formatMoney(capPerClaim, currency)} per claim.`,
      }
    : null;
}

export function createClaimDraftSchema({
  currencyDigits,
  attachmentSchema = uploadUrlSchema,
}) {
  return z.object({
    categoryId: createOptionalSchema(categoryIdSchema),
    date: createOptionalSchema(dateSchema),
    amount: createOptionalSchema(createMoneySchema(currencyDigits)),
    reason: optionalNoteSchema,
    attachments: createReceiptsSchema(attachmentSchema)
      .nullish()
      .transform(attachments => attachments ?? []),
  });
}

/** The checks of a submission that depend on nothing else. */
export function createClaimFieldsSchema({
  currencyDigits,
  attachmentSchema = uploadUrlSchema,
}) {
  return z.object({
    categoryId: categoryIdSchema,
    date: dateSchema,
    amount: createMoneySchema(currencyDigits, {isPositive: true}),
    reason: createTextSchema(MAX_NOTE_LENGTH, 'Say what you paid for.'),
    attachments: createReceiptsSchema(attachmentSchema).min(1, RECEIPT_MESSAGE),
  });
}

/** `currency` is `{currencySymbol, currencyDigits}` and `categories` are the company's. */
export function findClaimErrors(
  {categoryId, date, amount},
  {today, currency, categories},
) {
  const category = categories.find(({id}) => id === categoryId);
  return {
    ...findCategoryErrors(amount, category, currency),
    ...findFutureDateError(date, today),
  };
}

/** A form whose photos are not uploaded yet passes the `attachmentSchema` of one local photo. */
export function createClaimSchema({attachmentSchema, ...options}) {
  const {currencyDigits} = options.currency;
  return addRules(
    createClaimFieldsSchema({currencyDigits, attachmentSchema}),
    claim => findClaimErrors(claim, options),
  );
}
