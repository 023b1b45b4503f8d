import {randomBytes} from 'node:crypto';
import {hasAccessAt} from '@tallyday/domain/people/access';
import {addHours} from 'date-fns/addHours';
import {UnauthenticatedError} from '../../lib/errors.js';
import {hashText} from '../../lib/hash.js';
import {createId} from '../../lib/ids.js';
import {getCompanyZone} from '../../lib/timeZones.js';
import {findPerson} from '../people/people.repository.js';
import {presentPerson} from '../people/people.schemas.js';
import {signAccessToken} from '../credentials/accessToken.js';
import {
  deleteEarlierRefreshTokens,
  deleteSessionByToken,
  insertRefreshToken,
  insertSession,
  lockRefreshToken,
} from '../credentials/session.repository.js';
import {findCompany} from '../settings/company.repository.js';

const REFRESH_TOKEN_LIFETIME_HOURS = 30 * 24;

async function issueTokens(transaction, {jwt, now}, session) {
  const {sessionId, companyId, employeeId, generation} = session;
  const [person, company] = await Promise.all([
    findPerson(transaction, companyId, employeeId),
    findCompany(transaction, companyId),
  ]);
  const zone = getCompanyZone(company.terms.timeZone);
  if (!hasAccessAt(person, {companyTerms: company.terms, zone}, now)) {
    throw new UnauthenticatedError();
  }
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(transaction, {
    tokenHash: hashText(refreshToken),
    sessionId,
    generation: generation + 1,
    expiresAt: addHours(now, REFRESH_TOKEN_LIFETIME_HOURS),
  });
  return {
    sessionId,
    accessToken: signAccessToken(jwt, session, now),
    refreshToken,
    employee: presentPerson(person, zone.getDate(now)),
  };
}

export async function startSession(
  transaction,
  context,
  {companyId, employeeId},
) {
  const sessionId = createId();
  await insertSession(transaction, companyId, {id: sessionId, employeeId});
  return issueTokens(transaction, context, {
    sessionId,
    companyId,
    employeeId,
    generation: 0,
  });
}

/**
 * Rotates `refreshToken`. Using a token revokes its predecessors but not itself,
 * so a client that loses the response can send it again.
 */
export function refreshSession(context, refreshToken) {
  return context.database.runTransaction(async transaction => {
    const session = await lockRefreshToken(
      transaction,
      hashText(refreshToken),
      context.now,
    );
    if (!session) {
      throw new UnauthenticatedError();
    }
    await deleteEarlierRefreshTokens(transaction, session);
    return issueTokens(transaction, context, session);
  });
}

export function endSession({database}, refreshToken) {
  return deleteSessionByToken(database, hashText(refreshToken));
}
