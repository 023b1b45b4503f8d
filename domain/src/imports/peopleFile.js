export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;

export const FILE_SIZE_MESSAGE = 'Use a file of 5 MB or less.';

export const OVERSIZED_CONTENT_MESSAGE =
  'This file holds too much to read. Copy the list of people, up to 10,000 rows, into a new file.';

export const DATE_ORDERS = ['dmy', 'mdy'];

/** The heading of each field in the template and in the export. */
export const PERSON_HEADINGS = {
  name: 'Name',
  email: 'E-mail',
  staffNumber: 'Staff number',
  role: 'Role',
  supervisor: 'Supervisor',
  baseSalary: 'Base salary',
  monthlyAllowances: 'Allowances',
  joinDate: 'Join date',
};

/** The headings of a file that sets every field and the days left of each of `leaveTypes`. */
export function listTemplateHeadings(leaveTypes) {
  return [
    ...Object.values(PERSON_HEADINGS),
    ...leaveTypes.map(({name}) => `${name} days left`),
  ];
}
