import {describeFieldChange} from '@tallyday/domain/audit/auditText';
import {formatFieldValue} from '@tallyday/domain/audit/fieldLabels';
import {getEmploymentDates} from '@tallyday/domain/people/employment';
import {getTerms} from '@tallyday/domain/terms/terms';
import {z} from 'zod';
import {personSchema} from '../people/people.schemas.js';

const importedPersonSchema = personSchema
  .pick({
    staffNumber: true,
    role: true,
    supervisorName: true,
    baseSalary: true,
    monthlyAllowances: true,
    joinDate: true,
    active: true,
  })
  .extend({
    id: z.string().nullable(),
    name: z.string().nullable(),
    email: z.string().nullable(),
    leaveDays: z.array(
      z.object({
        leaveTypeId: z.string(),
        name: z.string(),
        available: z.number(),
      }),
    ),
  });

export const importResultSchema = z.object({
  rows: z.array(
    z.object({
      rowNumber: z.int(),
      action: z.enum(['create', 'update', 'unchanged']),
      person: importedPersonSchema,
      changes: z.array(z.string()),
      errors: z.array(z.object({field: z.string(), message: z.string()})),
    }),
  ),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
  startDate: z.string().nullable(),
});

function describeChanges({previous, supervisor, change, leaveEdits}, actor) {
  const namesById = {
    [previous.supervisorId]: previous.supervisorName,
    [supervisor?.id]: supervisor?.name,
  };
  const formatDays = ({available}) => formatFieldValue('entitled', available);
  return [
    ...change.fieldChanges.map(fieldChange =>
      describeFieldChange(fieldChange, {...actor, namesById}),
    ),
    ...leaveEdits.map(
      ({previousBalance, balance}) =>
        `${balance.name} left: ${formatDays(previousBalance)} → ${formatDays(balance)}`,
    ),
  ];
}

/** Converts a planned `row` to its response. A new person has an `id` once `isStored`. */
export function presentImportRow(row, {actor, today}, isStored) {
  const {rowNumber, action, errors, previous, values, leaveDays} = row;
  const {person} = row.change;
  const {baseSalary, monthlyAllowances} = getTerms(person.terms, today);
  return {
    rowNumber,
    action,
    person: {
      id: previous || isStored ? person.id : null,
      name: person.name ?? values.name ?? null,
      email: person.email ?? values.email ?? null,
      staffNumber: person.staffNumber,
      role: person.role,
      supervisorName: row.supervisor?.name ?? person.supervisorName ?? null,
      baseSalary: values.baseSalary ?? baseSalary,
      monthlyAllowances: values.monthlyAllowances ?? monthlyAllowances,
      joinDate: getEmploymentDates(person).joinDate,
      active: person.active,
      leaveDays: leaveDays.map(({leaveTypeId, name, available}) => ({
        leaveTypeId,
        name,
        available,
      })),
    },
    changes: previous ? describeChanges(row, actor) : [],
    errors,
  };
}
