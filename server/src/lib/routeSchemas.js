import {
  createOptionalTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
} from '@tallyday/domain/common/validation';
import {z} from 'zod';

/**
 * A route schema is built before the company is known, so it allows the most
 * decimals of any currency. The service checks again with the company's own.
 */
export const MAX_CURRENCY_DIGITS = 3;

export const idParamsSchema = z.object({id: idSchema});

export const searchSchema = createOptionalTextSchema(MAX_NAME_LENGTH);

export const noContentResponse = {204: z.null()};

// Response fields whose format the OpenAPI document names.
export const idField = z.string().meta({format: 'uuid'});
export const dateField = z.string().meta({format: 'date'});
export const instantField = z.string().meta({format: 'date-time'});
