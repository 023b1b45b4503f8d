// The four lists that HR maintains share their routes, service and repository.
import {
  createClaimCategorySchema,
  holidaySchema,
  leaveTypeSchema,
  siteSchema,
} from '@tallyday/domain/settings/settings';
import {z} from 'zod';

function defineCatalog({fields, ...catalog}) {
  return {
    // Records refer to these entries, so deleting one archives it.
    isArchivable: true,
    sortField: 'name',
    ...catalog,
    editableFields: ['name', ...Object.keys(fields)],
    entrySchema: z.object({
      id: z.string(),
      companyId: z.string(),
      name: z.string(),
      ...fields,
    }),
  };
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
    fields: {
      yearlyDays: z.number().nullable(),
      allowHalfDay: z.boolean(),
      isPaid: z.boolean(),
    },
  }),
  claimCategories: defineCatalog({
    path: '/admin/claim-categories',
    label: 'claim category',
    table: 'claim_category',
    createInputSchema: createClaimCategorySchema,
    fields: {capPerClaim: z.number().nullable()},
  }),
  holidays: defineCatalog({
    path: '/admin/holidays',
    label: 'holiday',
    table: 'holiday',
    isArchivable: false,
    sortField: 'date',
    createInputSchema: () => holidaySchema,
    fields: {date: z.string()},
  }),
};
