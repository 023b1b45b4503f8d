import {isDeepStrictEqual} from 'node:util';
import {formatDateRange, getFirstName} from '@tallyday/domain/common/format';
import {ValidationError} from '../../lib/errors.js';
import {buildPage} from '../../lib/pagination.js';
import {assertHasTeam} from '../access/policy.js';
import {insertNotifications} from '../notifications/notifications.repository.js';
import {
  deleteDelegation,
  findColleague,
  findColleagues,
  findDelegations,
  upsertDelegation,
} from './delegation.repository.js';

/** Returns the caller's own `delegation`, or null, and their `receivedDelegations`: current and future ones. */
export async function getDelegations(context) {
  const {database, actor} = context;
  const delegations = await findDelegations(database, context);
  return {
    delegation:
      delegations.find(({employeeId}) => employeeId === actor.id) ?? null,
    receivedDelegations: delegations.filter(
      ({delegateId}) => delegateId === actor.id,
    ),
  };
}

/** `previous` and `delegation` are the caller's before and after a change; either can be null. */
function notifyDelegates(transaction, context, previous, delegation) {
  const {actor, today, now} = context;
  const notifications = [];
  if (previous && previous.delegateId !== delegation?.delegateId) {
    notifications.push({
      employeeId: previous.delegateId,
      kind: 'delegation_ended',
      refId: actor.id,
      title: `You no longer approve for ${actor.name}`,
      body: `${getFirstName(actor.name)} ended the delegation.`,
    });
  }
  if (delegation && !isDeepStrictEqual(previous, delegation)) {
    notifications.push({
      employeeId: delegation.delegateId,
      kind: 'delegation_received',
      refId: actor.id,
      title: `You approve for ${actor.name}`,
      body: `${formatDateRange(delegation.startDate, delegation.endDate, today)}. Requests for ${getFirstName(actor.name)} show in your Approvals then.`,
    });
  }
  return insertNotifications(transaction, actor.companyId, notifications, now);
}

/** Replaces the caller's delegation. Needs the company's lock, so that a decision in progress obeys it. */
export async function setDelegation(transaction, context, fields) {
  const {actor, today} = context;
  await assertHasTeam(context);
  const [delegate, {delegation: previous}] = await Promise.all([
    findColleague(transaction, context, fields.delegateId),
    getDelegations(context),
  ]);
  if (!delegate) {
    throw new ValidationError({
      delegateId: 'Choose a colleague who can sign in.',
    });
  }
  const delegation = {
    ...fields,
    employeeId: actor.id,
    employeeName: actor.name,
    delegateName: delegate.name,
  };
  const hasEnded = fields.endDate < today;
  await Promise.all([
    upsertDelegation(transaction, actor, fields),
    notifyDelegates(
      transaction,
      context,
      previous,
      hasEnded ? null : delegation,
    ),
  ]);
  return delegation;
}

/** Needs the company's lock. */
export async function endDelegation(transaction, context) {
  const {delegation: previous} = await getDelegations(context);
  await Promise.all([
    deleteDelegation(transaction, context.actor),
    notifyDelegates(transaction, context, previous, null),
  ]);
}

export async function listColleagues(context, query) {
  await assertHasTeam(context);
  return buildPage(
    await findColleagues(context, query),
    query.limit,
    ({name, id}) => [name, id],
  );
}
