import {groupByKey} from '../common/collections.js';
import {getCellText, quoteCell} from './cellText.js';

const getKey = text => getCellText(text).toLowerCase();

function groupPeople(people, field) {
  const groups = groupByKey(
    people.filter(person => person[field]),
    person => getKey(person[field]),
  );
  return text => groups.get(getKey(text)) ?? [];
}

/**
 * Indexes `storedPeople` and the file's `rows`. Returns the `matchedRows`, each
 * with its stored person as `previous`, or null, and its `id`.
 */
export function createPeopleDirectory(storedPeople, rows, createId) {
  const listStoredByEmail = groupPeople(storedPeople, 'email');
  const matchedRows = rows.map(row => {
    const [previous = null] = listStoredByEmail(row.values.email);
    return {...row, previous, id: previous?.id ?? createId()};
  });
  const filePeople = matchedRows.map(({id, rowNumber, previous, values}) => ({
    ...values,
    id,
    rowNumber,
    active: previous?.active ?? true,
  }));
  const people = [...storedPeople, ...filePeople];
  const listRowsByEmail = groupPeople(filePeople, 'email');
  const listByName = groupPeople(people, 'name');
  const listByStaffNumber = groupPeople(people, 'staffNumber');

  /** Returns `{supervisor}` for an e-mail or a unique name, or the user's `{error}`. */
  function findSupervisor(text) {
    const addressee = listStoredByEmail(text)[0] ?? listRowsByEmail(text)[0];
    const matches = addressee ? [addressee] : listByName(text);
    const supervisor = matches.find(({active}) => active) ?? matches[0];
    if (!supervisor) {
      return {
        error: `The supervisor ${quoteCell(text)} is not in the file or in your company. Use their e-mail or full name.`,
      };
    }
    return matches.some(({id, active}) => active && id !== supervisor.id)
      ? {
          error: `More than one person is called ${quoteCell(text)}. Use the supervisor’s e-mail.`,
        }
      : {supervisor};
  }

  /** Returns the errors of a matched row whose e-mail or staff number is someone else's. */
  function listDuplicateErrors({id, rowNumber, values}) {
    const [firstRow] = listRowsByEmail(values.email);
    const [holder] = listByStaffNumber(values.staffNumber);
    if (firstRow && firstRow.rowNumber !== rowNumber) {
      const message = `Row ${firstRow.rowNumber} has the same e-mail.`;
      return [{field: 'email', message}];
    }
    if (holder && holder.id !== id) {
      const message = `${holder.rowNumber ? `Row ${holder.rowNumber}` : holder.name} has the same staff number.`;
      return [{field: 'staffNumber', message}];
    }
    return [];
  }

  return {matchedRows, findSupervisor, listDuplicateErrors};
}
