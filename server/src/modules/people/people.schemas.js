import {getEmploymentDates} from '@tallyday/domain/people/employment';
import {z} from 'zod';
import {createTermsSchema, presentTerms} from '../terms/terms.schemas.js';

const termFields = {
  baseSalary: z.number(),
  monthlyAllowances: z.number(),
  workStart: z.string().nullable(),
  workEnd: z.string().nullable(),
  workDays: z.array(z.int()).nullable(),
};

export const personSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  email: z.string(),
  staffNumber: z.string().nullable(),
  role: z.enum(['staff', 'hr']),
  supervisorId: z.string().nullable(),
  supervisorName: z.string().nullable(),
  ...termFields,
  joinDate: z.string(),
  terminationDate: z.string().nullable(),
  employmentPeriods: z.array(
    z.object({startDate: z.string(), endDate: z.string().nullable()}),
  ),
  active: z.boolean(),
  isActivated: z.boolean(),
  invitationStatus: z
    .enum(['not_invited', 'queued', 'sent', 'not_delivered'])
    .nullable(),
  isSupervisor: z.boolean(),
});

/** What only HR sees, such as a raise that has not been announced. */
export const personDetailSchema = personSchema.extend({
  terms: createTermsSchema(termFields),
  addedDate: z.string(),
  hasDeletedAccount: z.boolean(),
  successorId: z.string().nullable(),
  successorName: z.string().nullable(),
});

/** Adds the employment dates and the terms of `today` to a row of `findPerson`. */
export function presentPerson(person, today) {
  return {
    ...person,
    ...getEmploymentDates(person),
    ...presentTerms(person.terms, today),
  };
}
