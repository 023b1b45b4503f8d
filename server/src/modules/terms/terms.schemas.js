import {mapValues} from '@tallyday/domain/common/collections';
import {dateSchema} from '@tallyday/domain/common/validation';
import {getTerms, omitSupersededEntries} from '@tallyday/domain/terms/terms';
import {z} from 'zod';
import {dateField} from '../../lib/routeSchemas.js';

/** The `terms` of a response; `valueSchemas` maps each field to the schema of its value. */
export function createTermsSchema(valueSchemas) {
  return z.object(
    mapValues(valueSchemas, value =>
      z.array(z.object({effectiveDate: dateField, value})),
    ),
  );
}

/** The path parameters that name a dated value of one of `fields`. */
export function createDatedValueSchema(fields) {
  return z.object({
    field: z.enum(fields, `Use one of ${fields.join(', ')}.`),
    effectiveDate: dateSchema,
  });
}

/** Returns the values of `terms` on `today`, and their histories as `terms`. */
export function presentTerms(terms, today) {
  return {...getTerms(terms, today), terms: omitSupersededEntries(terms)};
}
