// The lists that HR maintains share their routes, service and repository.
import {
  getFirstVehicleTypeId,
  vehicleTypeSchema,
} from '@tallyday/domain/mileage/vehicleType';
import {
  createClaimCategorySchema,
  holidaySchema,
  leaveTypeSchema,
  siteSchema,
} from '@tallyday/domain/settings/settings';
import {createTerms} from '@tallyday/domain/terms/terms';
import {z} from 'zod';
import {createTermsSchema, presentTerms} from '../terms/terms.schemas.js';

/**
 * `fields` and `termFields` map the undated and the dated fields to their response
 * schemas. `termDefaults` has the value of a dated field that an input omits, and
 * `changeName` is the name for `publishChange`. `findRemovalErrors(entryId,
 * companyId)` returns the 422 fields for an entry that must stay.
 */
function defineCatalog({fields, termFields, ...catalog}) {
  const undatedFields = ['name', ...Object.keys(fields)];
  const datedFields = Object.keys(termFields ?? {});
  return {
    // Records refer to these entries, so deleting one archives it.
    isArchivable: true,
    hasUniqueNames: true,
    sortField: 'name',
    ...catalog,
    undatedFields,
    datedFields,
    valueFields: [...undatedFields, ...datedFields],
    editableFields: termFields ? [...undatedFields, 'terms'] : undatedFields,
    entrySchema: z.object({
      id: z.string(),
      companyId: z.string(),
      name: z.string(),
      ...fields,
      ...(termFields && {...termFields, terms: createTermsSchema(termFields)}),
    }),
  };
}

/** Converts the parsed `input` of a new entry to its stored fields. */
export function buildEntryRow({datedFields, termDefaults}, input) {
  const pairs = Object.entries({...termDefaults, ...input});
  const pickValues = isDated =>
    Object.fromEntries(
      pairs.filter(([field]) => datedFields.includes(field) === isDated),
    );
  return datedFields.length === 0
    ? input
    : {...pickValues(false), terms: createTerms(pickValues(true))};
}

/** Adds the terms of `today` to a row of `findEntry`. */
export function presentEntry(entry, today) {
  return entry.terms ? {...entry, ...presentTerms(entry.terms, today)} : entry;
}

export const CATALOGS = {
  sites: defineCatalog({
    path: '/admin/sites',
    label: 'work site',
    table: 'work_site',
    createInputSchema: () => siteSchema,
    fields: {lat: z.number(), lng: z.number(), radiusM: z.int()},
  }),
  leaveTypes: defineCatalog({
    path: '/admin/leave-types',
    label: 'leave type',
    table: 'leave_type',
    createInputSchema: () => leaveTypeSchema,
    changeName: 'leaveType',
    // No days carry over from the years before it.
    hasAddedDate: true,
    fields: {allowHalfDay: z.boolean(), requiresAttachment: z.boolean()},
    termFields: {
      yearlyDays: z.number().nullable(),
      isPaid: z.boolean(),
      carryOverLimit: z.number(),
      isProrated: z.boolean(),
    },
    termDefaults: {isPaid: true, carryOverLimit: 0, isProrated: false},
  }),
  claimCategories: defineCatalog({
    path: '/admin/claim-categories',
    label: 'claim category',
    table: 'claim_category',
    createInputSchema: createClaimCategorySchema,
    fields: {capPerClaim: z.number().nullable()},
  }),
  vehicleTypes: defineCatalog({
    path: '/admin/vehicle-types',
    label: 'vehicle type',
    table: 'vehicle_type',
    createInputSchema: () => vehicleTypeSchema,
    fields: {resetPeriod: z.string(), yearStart: z.string()},
    termFields: {
      tiers: z
        .array(z.object({upTo: z.number().nullable(), rate: z.number()}))
        .nullable(),
    },
    termDefaults: {tiers: null},
    findRemovalErrors: (entryId, companyId) =>
      entryId === getFirstVehicleTypeId(companyId) && {
        id: 'The first vehicle type cannot be deleted. You can rename it.',
      },
  }),
  holidays: defineCatalog({
    path: '/admin/holidays',
    label: 'holiday',
    table: 'holiday',
    changeName: 'holiday',
    isArchivable: false,
    hasUniqueNames: false,
    sortField: 'date',
    createInputSchema: () => holidaySchema,
    fields: {date: z.string()},
  }),
};
