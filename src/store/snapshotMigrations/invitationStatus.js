// Version 1.0.0 invited everyone that it added, and had no account deletion.
import {createListMigration} from './createListMigration';

function migratePerson(person) {
  const isInvited = person.active && !person.isActivated;
  return {...person, invitationStatus: isInvited ? 'sent' : null};
}

export const INVITATION_STATUS = {
  getPerson: person => ({...migratePerson(person), hasDeletedAccount: false}),
  listPeople: createListMigration(migratePerson),
};
