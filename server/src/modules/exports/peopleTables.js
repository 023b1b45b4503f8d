import {getYear} from '@tallyday/domain/common/dates';
import {findAmbiguity} from '@tallyday/domain/common/decimal';
import {
  listTemplateHeadings,
  PERSON_HEADINGS,
} from '@tallyday/domain/imports/peopleFile';
import {calculateBalance} from '@tallyday/domain/leave/balances';
import {EXPORT_PAGE_SIZE, iterateRows} from '../../lib/csv.js';
import {findLedgers} from '../leave/leaveBalances.repository.js';
import {findPeople} from '../people/people.repository.js';
import {presentPerson} from '../people/people.schemas.js';
import {findEntries} from '../settings/catalog.repository.js';
import {CATALOGS} from '../settings/catalogs.js';
import {findEmailsById} from './exports.repository.js';
import {createTable, OWNER_COLUMNS} from './table.js';

function findPeoplePage({database, actor}, lastPerson) {
  return findPeople(database, actor.companyId, {
    cursor: lastPerson && [lastPerson.name, lastPerson.id],
    limit: EXPORT_PAGE_SIZE,
  });
}

/** Yields every person by name, leavers included. */
export function iteratePeople(context) {
  return iterateRows(lastPerson => findPeoplePage(context, lastPerson));
}

/** Like `iteratePeople`, with each person's leave `ledgers` and their `supervisor`'s e-mail. */
function iterateDetailedPeople(context) {
  const {database, actor} = context;
  return iterateRows(async lastPerson => {
    const people = await findPeoplePage(context, lastPerson);
    const listValues = field => people.map(person => person[field]);
    const [ledgers, emailsById] = await Promise.all([
      findLedgers(database, actor.companyId, listValues('id')),
      findEmailsById(database, actor.companyId, listValues('supervisorId')),
    ]);
    return people.map(person => ({
      ...person,
      supervisor: emailsById.get(person.supervisorId),
      ledgers: ledgers.filter(({employeeId}) => employeeId === person.id),
    }));
  });
}

// 1.125 becomes 1.1250, which an import cannot take for thousands.
function formatImportableValue(value) {
  return typeof value === 'number'
    ? (findAmbiguity(String(value))?.readings[1] ?? value)
    : value;
}

/** The template's columns come first, so the file can be edited and imported. */
export async function createPeopleTable(context) {
  const {database, actor, today} = context;
  const leaveTypes = await findEntries(
    database,
    actor.companyId,
    CATALOGS.leaveTypes,
  );
  const getAvailableDays = ({ledgers}, {id}) => {
    const ledger = ledgers.find(({leaveTypeId}) => leaveTypeId === id);
    return ledger && calculateBalance(ledger, getYear(today)).available;
  };
  const templateGetters = [
    ...Object.keys(PERSON_HEADINGS).map(field => person => person[field]),
    ...leaveTypes.map(type => person => getAvailableDays(person, type)),
  ];
  async function* iterateRecords() {
    for await (const person of iterateDetailedPeople(context)) {
      yield presentPerson(person, today);
    }
  }
  return createTable(iterateRecords(), [
    ...listTemplateHeadings(leaveTypes).map((header, index) => [
      header,
      person => formatImportableValue(templateGetters[index](person)),
    ]),
    ['Last day', 'terminationDate'],
    ['Has access', 'active'],
    ['Employment periods', 'employmentPeriods'],
    ['Dated terms', 'terms'],
    ['ID', 'id'],
  ]);
}

async function* iterateBalances(context) {
  for await (const person of iterateDetailedPeople(context)) {
    for (const ledger of person.ledgers) {
      const years = [
        getYear(person.addedDate),
        getYear(context.today),
        ...[...ledger.usage, ...ledger.entitlements].map(({year}) => year),
      ];
      for (let year = Math.min(...years); year <= Math.max(...years); year++) {
        yield {...calculateBalance(ledger, year), person};
      }
    }
  }
}

export function createBalanceTable(context) {
  return createTable(iterateBalances(context), [
    ...OWNER_COLUMNS,
    ['Leave type', 'name'],
    ['Year', 'year'],
    ['Entitled', 'entitled'],
    ['Carried over', 'carriedOver'],
    ['Taken', 'taken'],
    ['Pending', 'pending'],
    ['Available', 'available'],
  ]);
}
