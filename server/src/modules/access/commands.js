// A command is a function `(transaction, context, ...arguments)` that changes
// data. It opens no transaction, so one command can call another. A route runs
// it through one of these functions, which take the lock that it needs.
import {lockCompany, lockEmployee} from '../../lib/locks.js';
import {findSessionActors} from './actor.repository.js';
import {authorizeCaller} from './caller.js';

// The caller is read again under the lock: its previous holder may have removed them.
async function runCommand(
  transaction,
  context,
  lockPromise,
  command,
  commandArguments,
) {
  const [, [actor]] = await Promise.all([
    lockPromise,
    findSessionActors(transaction, [context.actor.sessionId]),
  ]);
  const lockedContext = authorizeCaller(
    {...context, database: transaction},
    actor,
    context,
  );
  return command(transaction, lockedContext, ...commandArguments);
}

export function runCompanyCommand(context, command, ...commandArguments) {
  return context.database.runCompanyTransaction(transaction => {
    const lockPromise = lockCompany(transaction, context.actor.companyId);
    return runCommand(
      transaction,
      context,
      lockPromise,
      command,
      commandArguments,
    );
  });
}

/** `employeeId` is the person whose records `command` changes, as a value or an SQL expression. */
export function runEmployeeCommand(
  context,
  employeeId,
  command,
  ...commandArguments
) {
  return context.database.runEmployeeTransaction(transaction => {
    const lockPromise = lockEmployee(
      transaction,
      context.actor.companyId,
      employeeId,
    );
    return runCommand(
      transaction,
      context,
      lockPromise,
      command,
      commandArguments,
    );
  });
}
