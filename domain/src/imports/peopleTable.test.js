import {expect, test} from 'vitest';
import {parsePeopleSheets} from './peopleTable.js';

const OPTIONS = {
  currency: 'MYR',
  currencySymbol: 'RM',
  currencyDigits: 2,
  today: '2026-06-01',
  leaveTypes: [
    {id: 'annual', name: 'Annual leave'},
    {id: 'medical', name: 'Medical Leave'},
  ],
};

const parseRows = (rows, options) =>
  parsePeopleSheets([{rows}], {...OPTIONS, ...options});

/** Returns the value or the error message of each of `cells` under `heading`. */
function parseColumn(heading, field, cells, options) {
  const {rows, fields} = parseRows(
    [['E-mail', heading], ...cells.map(cell => ['a@example.com', cell])],
    options,
  );
  return (
    fields ??
    rows.map(({values, errors}) => errors[0]?.message ?? values[field])
  );
}

const matchText = text => expect.stringContaining(text);

test.each([
  [
    ['RM 3,300.50', 'MYR3,300', '3300 rm', '12,000'],
    [3300.5, 3300, 3300, 12000],
  ],
  [
    ['3.300,50', '1.234', '150,25'],
    [3300.5, 1234, 150.25],
  ],
  [
    ['3,300', '4,125'],
    [3300, 4125],
  ],
  [
    ['1\u00A0234,5', '1’234', '１２００', '5.2005e3'],
    [1234.5, 1234, 1200, 5200.5],
  ],
  [
    ['1,20,000', '4,125'],
    [120000, 4125],
  ],
  [
    ['5200.500', '300.000'],
    [5200.5, matchText('Write 300000 or 300')],
  ],
  [
    ['150.25', '312.125'],
    [150.25, 312.125],
  ],
  [
    [3000 * 1.1, 0, '', '-'],
    [3300, 0, undefined, undefined],
  ],
  [['RM -50'], [-50]],
  [['312.125'], [matchText('Write 312125 or 312.1250')]],
  [
    ['1.5', '2,5', '3,300'],
    [1.5, 2.5, matchText('can be two numbers')],
  ],
  [['$3300', '3.3k', '(50)', '50-'], Array(4).fill(matchText('another unit'))],
  [
    ['TBC', '3000 200', '3000-3500', '-RM50'],
    Array(4).fill(matchText('not a number')),
  ],
  [['#N/A', '#DIV/0!'], Array(2).fill(matchText('shows the error'))],
])('the salaries %j', (cells, expected) => {
  expect(parseColumn('Salary', 'baseSalary', cells)).toEqual(expected);
});

test('three decimals are not taken for thousands in a currency that has them', () => {
  const options = {currency: 'KWD', currencySymbol: 'KWD', currencyDigits: 3};
  expect(parseColumn('Salary', 'baseSalary', ['450.500'], options)).toEqual([
    matchText('Write 450500 or 450.5'),
  ]);
});

test.each([
  '2021-02-03',
  '2021/2/3',
  '20210203',
  '2021-02-03T00:00:00+08:00',
  '3 Feb 2021',
  '03-FEB-21',
  'February 3rd, 2021',
  'Wednesday, 3 February 2021 12:00 AM',
  '44230',
  44230.5,
  new Date('2021-02-03T00:00:00Z'),
])('%j is 3 February 2021', cell => {
  expect(parseColumn('Date joined', 'joinDate', [cell])).toEqual([
    '2021-02-03',
  ]);
});

test.each([
  [['03/02/2021', '22.08.98'], undefined, ['2021-02-03', '1998-08-22']],
  [['2/3/21', '8/22/2019'], 'dmy', ['2021-02-03', '2019-08-22']],
  [['03/02/2021'], 'mdy', ['2021-03-02']],
  [['05/05/2021'], undefined, ['2021-05-05']],
  [
    ['03/02/2021', '2019-08-22'],
    undefined,
    {dateOrder: matchText('Is 03/02/2021 3 Feb 2021 or 2 Mar 2021?')},
  ],
  [
    ['22/08/2019', '08/22/2019', '03/02/2021'],
    'dmy',
    ['2019-08-22', '2019-08-22', matchText('can be two dates')],
  ],
  [
    ['31/02/2021', 'Feb 2021', 2021, '1/2/202', '99999'],
    'dmy',
    Array(5).fill(matchText('is not a date')),
  ],
])('the dates %j with the order %s', (cells, dateOrder, expected) => {
  expect(parseColumn('Hire date', 'joinDate', cells, {dateOrder})).toEqual(
    expected,
  );
});

test('only a role that says HR makes an administrator', () => {
  expect(
    parseColumn('Role', 'role', ['HR Admin.', ' STAFF', 'Manager', 'Admin']),
  ).toEqual(['hr', 'staff', 'staff', matchText('neither Staff nor HR')]);
});

test('finds the usual headings below a title, and names the other columns', () => {
  const cellsByHeading = {
    'FIRST NAME': 'Jose\u0301 ',
    surname: 'Tan',
    work_email: ' Jose@Example.com',
    'Emp #': '007',
    'Manager’s e-mail': 'aisha@example.com',
    'Reports to': 'Aisha',
    'Basic Salary (RM)': 3300,
    'Annual leave balance (days)': '9,5 days',
    'Remaining medical': 0,
    'Annual salary': 39600,
    'Allowance (USD)': 10,
    'Annual leave taken': 4,
    Medical: 200,
    'Personal email': 'home@example.com',
  };
  const headings = Object.keys(cellsByHeading);
  expect(
    parseRows([
      ['Staff list'],
      ['E-mail:', 'hr@example.com'],
      headings,
      ['', ' '],
      Object.values(cellsByHeading),
      ['Total', '', '', '', '', '', 3300],
    ]),
  ).toEqual({
    rows: [
      {
        rowNumber: 5,
        errors: [],
        values: {
          name: 'José Tan',
          email: 'jose@example.com',
          staffNumber: '007',
          supervisor: 'aisha@example.com',
          baseSalary: 3300,
          annual: 9.5,
          medical: 0,
        },
      },
    ],
    ignoredColumns: headings.slice(-5),
    ignoredSheets: [],
  });
});

test.each([
  ['Ravi', 'Kumar'],
  ['Ravi Kumar', 'Kumar'],
])('the name %s and the surname %s', (...cells) => {
  const {rows} = parseRows([
    ['Name', 'Surname', 'Email'],
    [...cells, 'a@example.com'],
  ]);
  expect(rows[0].values.name).toBe('Ravi Kumar');
});

test('an unquoted separator in a value is an error, not a shifted salary', () => {
  const {rows} = parseRows([
    ['Email', 'Salary', 'Allowances'],
    ['a@example.com', '3', '300', ''],
  ]);
  expect(rows[0].errors).toMatchObject([{field: 'row'}]);
});

test.each([
  [[], 'No row of headings'],
  [
    [
      ['Name', 'Phone'],
      ['Ravi', '1'],
    ],
    'No row of headings',
  ],
  [[['Name', 'Email']], 'no people'],
  [
    [['Email', 'Salary', 'Basic pay']],
    '“Salary” and “Basic pay” mean the same',
  ],
])('the file %j is refused', (rows, message) => {
  expect(parseRows(rows)).toEqual({fields: {file: matchText(message)}});
});
