import {z} from 'zod';

const nullableNumber = z.number().nullable();
const nullableString = z.string().nullable();

export const legSchema = z.object({
  toPlace: nullableString,
  distance: nullableNumber,
  recordedDistance: z.number().nullish(),
  startTime: z.string().nullish(),
  endTime: z.string().nullish(),
  endPoint: z.object({lat: z.number(), lng: z.number()}).optional(),
  gapMinutes: z.int().nullish(),
  hasPoorSignal: z.boolean().nullish(),
  isAfterDeletedLeg: z.boolean().nullish(),
});

export const ratePartsSchema = z.array(
  z.object({distance: z.number(), rate: z.number(), above: z.number()}),
);

export const tripFields = {
  vehicleTypeId: nullableString,
  vehicleTypeName: nullableString,
  fromPlace: nullableString,
  toPlace: nullableString,
  legs: z.array(legSchema),
  distance: nullableNumber,
  distanceUnit: z.string(),
  km: nullableNumber,
  isRoundTrip: z.boolean().nullable(),
  odometerStart: nullableNumber,
  odometerEnd: nullableNumber,
  commuteDistance: nullableNumber,
  expenses: z.array(z.object({kind: z.string(), amount: nullableNumber})),
  rate: nullableNumber,
  rateParts: ratePartsSchema,
  amount: nullableNumber,
  purpose: nullableString,
};

export const distanceTotalsSchema = z.object({
  tripCount: z.int(),
  distance: z.number(),
  km: z.number(),
});

export const totalsSchema = distanceTotalsSchema.extend({amount: z.number()});

/** `distance` is what counts towards the tiers, `openingDistance` included. */
export const periodTotalSchema = z.object({
  vehicleTypeId: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  distance: z.number(),
  openingDistance: z.number(),
});
