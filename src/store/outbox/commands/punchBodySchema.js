import {z} from 'zod';

export const punchBodySchema = z.looseObject({
  deviceTime: z.iso.datetime({offset: true}),
});
