import {z} from 'zod';

export const personSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(['staff', 'hr']),
  supervisorId: z.string().nullable(),
  supervisorName: z.string().nullable(),
  baseSalary: z.number(),
  monthlyAllowances: z.number(),
  joinDate: z.string(),
  terminationDate: z.string().nullable(),
  workStart: z.string().nullable(),
  workEnd: z.string().nullable(),
  workDays: z.array(z.int()).nullable(),
  active: z.boolean(),
  isActivated: z.boolean(),
  isSupervisor: z.boolean(),
});

/** Adds the current schedule override to a row of `findPerson`. */
export function presentPerson(person) {
  const {workStart, workEnd, workDays} = person.scheduleOverrides.at(-1);
  return {workStart, workEnd, workDays, ...person};
}
