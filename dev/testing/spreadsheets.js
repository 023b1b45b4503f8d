import {buffer} from 'node:stream/consumers';
import {parseCsvObjects} from 'hucre/csv';
import {writeXlsx} from 'hucre/xlsx';
import yauzl from 'yauzl';

export async function createXlsx(rows, otherSheets = []) {
  return Buffer.from(
    await writeXlsx({sheets: [...otherSheets, {name: 'Staff', rows}]}),
  );
}

/** Returns a row of headings and `personCount` people, each of whom reports to a later row. */
export function createPeopleRows(personCount, emailPrefix = 'imported') {
  const getEmail = number => `${emailPrefix}${number}@example.com`;
  const people = Array.from({length: personCount}, (_, index) => {
    const number = personCount - index;
    return [
      `Person ${number}`,
      getEmail(number),
      number >= 10 ? getEmail(Math.floor(number / 10)) : '',
      3000 + number,
      '2021-02-03',
      number % 15,
    ];
  });
  return [
    ['Name', 'E-mail', 'Supervisor', 'Salary', 'Join date', 'Annual leave'],
    ...people,
  ];
}

/** Returns the content of each entry of a ZIP, by name. */
export async function readZipEntries(content) {
  const archive = await yauzl.fromBufferPromise(content);
  const entries = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = await buffer(
      await archive.openReadStreamPromise(entry),
    );
  }
  return entries;
}

/** Returns each row of a CSV as an object of its texts, by header. */
export function readCsvRecords(content) {
  return parseCsvObjects(content.toString(), {header: true}).data;
}
