// A command is a function `(transaction, context, ...arguments)` that changes
// data. It opens no transaction, so one command can call another. A route runs
// it through one of these functions, which take the lock that it needs. They read
// the caller again under the lock, because its previous holder may have removed them.
import {isDeepStrictEqual} from 'node:util';
import {awaitStatements} from '../../lib/databaseQueries.js';
import {lockCompany, lockEmployee} from '../../lib/locks.js';
import {findSessionActors} from './actor.repository.js';
import {authorizeCaller} from './caller.js';

class OutdatedActorError extends Error {
  constructor(currentActor) {
    super('The actor changed before the lock was taken.');
    this.currentActor = currentActor;
  }
}

async function findCurrentActor(transaction, {sessionId}) {
  return (await findSessionActors(transaction, [sessionId]))[0];
}

async function assertCurrentActor(transaction, actor) {
  const currentActor = await findCurrentActor(transaction, actor);
  if (!isDeepStrictEqual(currentActor, actor)) {
    throw new OutdatedActorError(currentActor);
  }
}

async function startCommand(transaction, context, command, commandArguments) {
  const commandContext = {...context, database: transaction};
  return command(transaction, commandContext, ...commandArguments);
}

export function runCompanyCommand(context, command, ...commandArguments) {
  return context.database.runCompanyTransaction(async transaction => {
    const [, actor] = await Promise.all([
      lockCompany(transaction, context.actor.companyId),
      findCurrentActor(transaction, context.actor),
    ]);
    const lockedContext = authorizeCaller(context, actor, context);
    return startCommand(transaction, lockedContext, command, commandArguments);
  });
}

/**
 * `employeeId` is the person whose records `command` changes, as a value or an SQL
 * expression. Its first statements share the lock's round trip. If the caller has
 * changed, it is rolled back and run again, so it must change nothing but the database.
 */
export async function runEmployeeCommand(
  context,
  employeeId,
  command,
  ...commandArguments
) {
  const {database, actor} = context;
  try {
    const results = await database.runEmployeeTransaction(transaction =>
      awaitStatements([
        lockEmployee(transaction, actor.companyId, employeeId),
        assertCurrentActor(transaction, actor),
        startCommand(transaction, context, command, commandArguments),
      ]),
    );
    return results.at(-1);
  } catch (error) {
    if (!(error instanceof OutdatedActorError)) {
      throw error;
    }
    return runEmployeeCommand(
      authorizeCaller(context, error.currentActor, context),
      employeeId,
      command,
      ...commandArguments,
    );
  }
}
