// Listeners that mark the locked lines whose inputs a change alters.
import {
  listEmploymentPayChanges,
  listHolidayPayChanges,
  listTermPayChanges,
} from '@tallyday/domain/pay/payChanges';
import {
  markCompanyLines,
  markEmployeeLines,
  markHolidayLines,
  markLeaveTypeLines,
  updateLastMonthPaidElsewhere,
} from './payChanges.repository.js';

export {markRequestLines as markPayAfterRequestChange} from './payChanges.repository.js';

function getFormatting({actor, today}) {
  return {currencyDigits: actor.currencyDigits, today};
}

// An edit on the day of an addition is part of that addition.
function setsInitialJoinDate({person, changedFields}, today) {
  return changedFields.includes('joinDate') && today <= person.addedDate;
}

export async function markPayAfterPeopleChange(transaction, context, changes) {
  const formatting = getFormatting(context);
  const addedIds = changes
    .filter(change => setsInitialJoinDate(change, context.today))
    .map(({person}) => person.id);
  if (addedIds.length > 0) {
    await updateLastMonthPaidElsewhere(
      transaction,
      context.actor.companyId,
      addedIds,
    );
  }
  const payChanges = changes.flatMap(change =>
    [
      ...listEmploymentPayChanges(change, formatting),
      ...listTermPayChanges(change.fieldChanges, formatting),
    ].map(payChange => ({...payChange, employeeId: change.person.id})),
  );
  await markEmployeeLines(transaction, context, payChanges);
}

export function markPayAfterSettingsChange(transaction, context, change) {
  return markCompanyLines(
    transaction,
    context,
    listTermPayChanges(change.fieldChanges, getFormatting(context)),
  );
}

export function markPayAfterHolidayChange(transaction, context, change) {
  return markHolidayLines(
    transaction,
    context,
    listHolidayPayChanges(change, getFormatting(context)),
  );
}

export function markPayAfterLeaveTypeChange(transaction, context, change) {
  const {entry, fieldChanges} = change;
  return markLeaveTypeLines(
    transaction,
    context,
    listTermPayChanges(fieldChanges, getFormatting(context)).map(payChange => ({
      ...payChange,
      leaveTypeId: entry.id,
      description: `${entry.name}: ${payChange.description}`,
    })),
  );
}
