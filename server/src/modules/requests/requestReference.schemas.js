import {z} from 'zod';

/** The fields by which a phone matches an outbox entry to its stored request. */
export const requestReferenceSchema = z.object({
  id: z.string(),
  idempotencyKey: z.string().nullable(),
});
