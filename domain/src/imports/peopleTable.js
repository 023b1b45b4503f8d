import {formatDateWithYear, formatDecimal} from '../common/format.js';
import {PAY_TERM_FIELDS} from '../people/person.js';
import {createDateParser} from './cellDates.js';
import {
  createNumberParser,
  DAY_UNITS,
  listCurrencyUnits,
} from './cellNumbers.js';
import {getCellText, isBlankCell, listWords, quoteCell} from './cellText.js';
import {matchColumns} from './columns.js';
import {MAX_IMPORT_ROW_COUNT} from './peopleFile.js';
import {parseEmail, parsePeopleRow, parseRole} from './peopleRow.js';

const MAX_TITLE_ROW_COUNT = 50;
const TOTAL_LABEL = /^(grand |sub ?)?(totals?|sum)$/;

const createFileError = message => ({fields: {file: message}});

/** Returns the `columns` and numbered `rows` under the sheet's row of headings, or null. */
function findTable(sheet, company) {
  const titleRows = sheet.rows.slice(0, MAX_TITLE_ROW_COUNT);
  for (const [index, headings] of titleRows.entries()) {
    const columns = matchColumns(headings, company);
    const fields = columns.flatMap(({field}) => field ?? []);
    if (fields.includes('email') && fields.length > 1) {
      const rows = sheet.rows.flatMap((cells, rowIndex) =>
        rowIndex > index && isPersonRow(cells)
          ? {cells, rowNumber: rowIndex + 1}
          : [],
      );
      return {sheetName: sheet.name, columns, rows};
    }
  }
  return null;
}

function isPersonRow(cells) {
  const filledCells = cells.filter(cell => !isBlankCell(cell));
  return (
    filledCells.some(cell => getCellText(cell).includes('@')) ||
    (filledCells.some(cell => listWords(cell).length > 0) &&
      !filledCells.some(cell => TOTAL_LABEL.test(listWords(cell).join(' '))))
  );
}

function findTableError(table) {
  if (!table) {
    return 'No row of headings was found. The file needs the columns “Name” and “E-mail”.';
  }
  const {columns, rows} = table;
  const headingsByField = {};
  for (const {field, heading} of columns.filter(column => column.field)) {
    if (headingsByField[field]) {
      return `The columns ${quoteCell(headingsByField[field])} and ${quoteCell(heading)} mean the same. Remove or rename one.`;
    }
    headingsByField[field] = heading;
  }
  if (rows.length > MAX_IMPORT_ROW_COUNT) {
    return `The file has more than ${formatDecimal(MAX_IMPORT_ROW_COUNT)} people. Split it in two.`;
  }
  return rows.length === 0 ? 'The file has headings, but no people.' : null;
}

function listCells({columns, rows}, fields) {
  return columns
    .filter(({field}) => fields.includes(field))
    .flatMap(({index}) => rows.map(({cells}) => cells[index]));
}

function createNumberParsers(table, fields, options) {
  const parseNumber = createNumberParser(listCells(table, fields), options);
  return Object.fromEntries(fields.map(field => [field, parseNumber]));
}

function listIgnoredColumns({columns, rows}) {
  const hasValues = index => rows.some(({cells}) => !isBlankCell(cells[index]));
  return columns
    .filter(
      ({field, heading, index}) => !field && (heading || hasValues(index)),
    )
    .map(({heading, index}) => heading || `Column ${index + 1}`);
}

/**
 * Reads the first of `sheets`, `[{name, rows}]`, that lists people. `options` has
 * the company's currency fields, `leaveTypes`, `today` and an optional `dateOrder`.
 *
 * Returns `{rows, ignoredColumns, ignoredSheets}`, where a row is a result of
 * `parsePeopleRow` with its `rowNumber`. For a file that cannot be previewed, it
 * returns the errors as `fields`, and any `ambiguousDate`.
 */
export function parsePeopleSheets(sheets, options) {
  const [table, ...otherTables] = sheets.flatMap(
    sheet => findTable(sheet, options) ?? [],
  );
  const tableError = findTableError(table);
  if (tableError) {
    return createFileError(tableError);
  }
  const {parseDate, ambiguousDate} = createDateParser(
    listCells(table, ['joinDate']),
    options,
  );
  if (ambiguousDate) {
    const {text, dmy, mdy} = ambiguousDate;
    const dateOrder = `Is ${text} ${formatDateWithYear(dmy)} or ${formatDateWithYear(mdy)}? Choose whether the day or the month comes first.`;
    return {fields: {dateOrder}, ambiguousDate};
  }
  const parsers = {
    email: parseEmail,
    role: parseRole,
    joinDate: parseDate,
    ...createNumberParsers(table, PAY_TERM_FIELDS, {
      units: listCurrencyUnits(options),
      fractionDigits: options.currencyDigits,
    }),
    ...createNumberParsers(
      table,
      options.leaveTypes.map(({id}) => id),
      {units: DAY_UNITS, fractionDigits: Infinity},
    ),
  };
  return {
    rows: table.rows.map(({rowNumber, cells}) => ({
      rowNumber,
      ...parsePeopleRow(cells, table.columns, parsers),
    })),
    ignoredColumns: listIgnoredColumns(table),
    ignoredSheets: otherTables.map(({sheetName}) => sheetName),
  };
}
