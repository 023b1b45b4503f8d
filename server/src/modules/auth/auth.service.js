import {buildPersonAddition} from '@tallyday/domain/people/personChanges';
import {publishChange} from '../../lib/changes.js';
import {
  mapConstraintErrors,
  UnauthenticatedError,
  ValidationError,
} from '../../lib/errors.js';
import {createId} from '../../lib/ids.js';
import {lockCompany, lockEmployee} from '../../lib/locks.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {findSessionActors} from '../access/actor.repository.js';
import {authorizeCaller} from '../access/caller.js';
import {isAdministrator} from '../access/policy.js';
import {completeAccountDepartures} from '../people/departures.service.js';
import {findPerson, insertPeople} from '../people/people.repository.js';
import {insertCompany} from '../settings/company.repository.js';
import {buildNewCompany} from '../settings/settings.service.js';
import {
  findAccountByCode,
  findActivatedAccount,
  findRecoverableAccount,
  lockUnchangedAccount,
  updatePasswordHash,
} from '../credentials/account.repository.js';
import {
  hashCode,
  INVALID_CODE_FIELDS,
  revokeAccountCodes,
  sendAccountCode,
} from '../credentials/accountCode.js';
import {verifyPasswordWithLockout} from '../credentials/lockout.js';
import {hashPassword} from '../credentials/password.js';
import {createRateLimit} from '../credentials/rateLimit.js';
import {deleteEmployeeSessions} from '../credentials/session.repository.js';
import {startSession} from './session.service.js';

const WRONG_CREDENTIALS_MESSAGE = 'The e-mail or password is wrong.';

export async function registerCompany(context, input, ipAddress) {
  const {database, config, now} = context;
  const company = buildNewCompany(input, now);
  await createRateLimit(context, {
    key: ['registration', ipAddress],
    maxAttempts: config.registrationLimitPerHour,
    windowMinutes: 60,
  }).recordAttempt();
  const passwordHash = await hashPassword(input.password);
  await completeAccountDepartures(context, input.email);
  const {person} = buildPersonAddition(
    {name: input.name, email: input.email, role: 'hr'},
    {
      id: createId(),
      companyId: company.id,
      now,
      today: getCompanyZone(company.terms.timeZone).getDate(now),
    },
  );
  return database
    .runTransaction(async transaction => {
      await insertCompany(transaction, company);
      await insertPeople(transaction, company.id, [person]);
      await updatePasswordHash(
        transaction,
        company.id,
        person.id,
        passwordHash,
      );
      return startSession(transaction, context, {
        companyId: company.id,
        employeeId: person.id,
      });
    })
    .catch(
      mapConstraintErrors({
        employee_account_email_key: {
          email: 'This e-mail already has an account. Sign in instead.',
        },
      }),
    );
}

export async function logIn(context, {email, password}, ipAddress) {
  const {database} = context;
  await completeAccountDepartures(context, email);
  const account = await findActivatedAccount(database, email);
  const isCorrect = await verifyPasswordWithLockout(context, {
    key: ['login', email, ipAddress],
    passwordHash: account?.passwordHash,
    password,
    companyId: account?.companyId,
  });
  if (!isCorrect) {
    throw new UnauthenticatedError(WRONG_CREDENTIALS_MESSAGE);
  }
  return database
    .getCompanyShare(account.companyId)
    .runTransaction(async transaction => {
      if (!(await lockUnchangedAccount(transaction, account))) {
        throw new UnauthenticatedError(WRONG_CREDENTIALS_MESSAGE);
      }
      return startSession(transaction, context, account);
    });
}

async function publishActivation(transaction, context, sessionId) {
  const [actor] = await findSessionActors(transaction, [sessionId]);
  await publishChange(
    transaction,
    authorizeCaller(context, actor, {isAdminRoute: true}),
    'administratorActivation',
  );
}

export async function setPassword(context, {token, password}, ipAddress) {
  const {database, now} = context;
  const failureLimit = createRateLimit(context, {
    key: ['code', ipAddress],
    maxAttempts: 100,
    windowMinutes: 15,
  });
  await failureLimit.assertAvailable();
  const codeHash = hashCode(token);
  const account = await findAccountByCode(database, codeHash, now);
  if (!account) {
    await failureLimit.recordAttempt();
    throw new ValidationError(INVALID_CODE_FIELDS);
  }
  const {companyId, employeeId} = account;
  await completeAccountDepartures(context, account.email);
  const passwordHash = await hashPassword(password, companyId);
  return database
    .getCompanyShare(companyId)
    .runCompanyTransaction(async transaction => {
      await lockCompany(transaction, companyId);
      if (!(await findAccountByCode(transaction, codeHash, now))) {
        throw new ValidationError(INVALID_CODE_FIELDS);
      }
      await revokeAccountCodes(transaction, companyId, employeeId);
      await updatePasswordHash(
        transaction,
        companyId,
        employeeId,
        passwordHash,
      );
      await deleteEmployeeSessions(transaction, companyId, employeeId);
      const tokens = await startSession(transaction, context, account);
      if (isAdministrator(tokens.employee)) {
        await publishActivation(transaction, context, tokens.sessionId);
      }
      return tokens;
    })
    .catch(
      mapConstraintErrors({
        employee_account_email_key: {
          token:
            'Your e-mail already has an account with another company. Ask HR to invite a different address.',
        },
      }),
    );
}

export async function requestPasswordReset(context, {email}) {
  const {database, now} = context;
  // Unknown addresses count too, so the 429 reveals no account.
  await createRateLimit(context, {
    key: ['password-reset', email],
    maxAttempts: 3,
    windowMinutes: 60,
    getMessage: waitText =>
      `No new code was sent. Use the last code that you received, or ask again in ${waitText}.`,
  }).recordAttempt();
  await completeAccountDepartures(context, email);
  const account = await findRecoverableAccount(database, email);
  if (!account) {
    return;
  }
  const {companyId, employeeId} = account;
  await database
    .getCompanyShare(companyId)
    .runEmployeeTransaction(async transaction => {
      await lockEmployee(transaction, companyId, employeeId);
      const [person, lockedAccount] = await Promise.all([
        findPerson(transaction, companyId, employeeId),
        findRecoverableAccount(transaction, email),
      ]);
      if (lockedAccount?.employeeId === employeeId) {
        await sendAccountCode(transaction, person, now);
      }
    });
}
