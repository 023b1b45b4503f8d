import {emailSchema} from '../auth/auth.js';
import {
  getCellText,
  isBlankCell,
  isFormulaError,
  listWords,
  quoteCell,
} from './cellText.js';

// Having reports makes someone a supervisor, so that is not a role of its own.
const ROLE_PATTERNS = {
  staff: /^(staff|employee|user|member|supervisor|manager)$/,
  hr: /^(hr|humanresources)(admin|administrator)?$/,
};

export function parseRole(cell) {
  const text = listWords(cell).join('');
  const value = Object.keys(ROLE_PATTERNS).find(role =>
    ROLE_PATTERNS[role].test(text),
  );
  return value
    ? {value}
    : {
        error: `${quoteCell(cell)} is neither Staff nor HR. If this column has job titles, call it “Job title”.`,
      };
}

export function parseEmail(cell) {
  const {data} = emailSchema.safeParse(getCellText(cell).normalize('NFKC'));
  return data
    ? {value: data}
    : {error: `${quoteCell(cell)} is not an e-mail address.`};
}

const parseText = cell => ({value: getCellText(cell)});

/**
 * Returns `{values, errors}`: the value of each of `columns` whose cell is not
 * blank, by field, and a `{field, message}` for each that `parsers` rejects.
 */
export function parsePeopleRow(cells, columns, parsers) {
  const cellValues = {};
  const errors = [];
  for (const {index, heading, field} of columns) {
    const cell = cells[index];
    if (!field || isBlankCell(cell)) {
      continue;
    }
    const {value, error} = isFormulaError(cell)
      ? {error: `The cell shows the error ${getCellText(cell)}.`}
      : (parsers[field] ?? parseText)(cell);
    if (error) {
      errors.push({field, message: `${heading}: ${error}`});
    } else {
      cellValues[field] = value;
    }
  }
  if (cells.length > columns.length) {
    errors.unshift({
      field: 'row',
      message:
        'This row has more cells than there are headings. Put quotes around any value that contains the separator.',
    });
  }
  const {firstName, middleName, lastName, supervisorEmail, ...values} =
    cellValues;
  // Beside "Surname" or "First name" alone, "Name" is the other part.
  const nameParts =
    values.name && Boolean(firstName) === Boolean(lastName)
      ? [values.name]
      : [firstName ?? values.name, middleName, lastName ?? values.name];
  const isFullName = nameParts.every(
    part => !part || ` ${values.name} `.includes(` ${part} `),
  );
  values.name = isFullName ? values.name : nameParts.filter(Boolean).join(' ');
  values.supervisor = supervisorEmail ?? values.supervisor;
  return {values, errors};
}
