import {iterateBatches} from '../../lib/bulkWork.js';
import {sendAccountCodes} from '../credentials/accountCode.js';
import {
  countUninvitedPeople,
  findUninvitedPeople,
} from './invitations.repository.js';

export function getInvitationSummary({database, actor}) {
  return countUninvitedPeople(database, actor.companyId);
}

/** Invites each active person who was never invited, so a repeat sends nothing. */
export async function inviteEveryone(transaction, {actor, now}) {
  const people = await findUninvitedPeople(transaction, actor.companyId);
  for await (const batch of iterateBatches(people)) {
    await sendAccountCodes(transaction, batch, now);
  }
  return {invitedCount: people.length};
}
