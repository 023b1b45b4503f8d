// A command is a function `(transaction, context, ...arguments)` that changes
// data. It opens no transaction, so one command can call another. A route runs
// it through one of these functions, which take the lock that it needs.
import {lockCompany, lockEmployee} from '../../lib/locks.js';
import {findSessionActors} from './actor.repository.js';
import {authorizeCaller} from './caller.js';

// The caller is read again under the lock: its previous holder may have removed them.
function runCommand(context, acquireLock, command, commandArguments) {
  return context.database.runTransaction(async transaction => {
    const [, [actor]] = await Promise.all([
      acquireLock(transaction, context.actor.companyId),
      findSessionActors(transaction, [context.actor.sessionId]),
    ]);
    const lockedContext = authorizeCaller(
      {...context, database: transaction},
      actor,
      context,
    );
    return command(transaction, lockedContext, ...commandArguments);
  });
}

export function runCompanyCommand(context, command, ...commandArguments) {
  return runCommand(context, lockCompany, command, commandArguments);
}

/** `employeeId` is the person whose records `command` changes, as a value or an SQL expression. */
export function runEmployeeCommand(
  context,
  employeeId,
  command,
  ...commandArguments
) {
  return runCommand(
    context,
    (transaction, companyId) =>
      lockEmployee(transaction, companyId, employeeId),
    command,
    commandArguments,
  );
}
