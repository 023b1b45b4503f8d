import {getUnixTime} from 'date-fns/getUnixTime';
import {UnauthenticatedError} from '../../lib/errors.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export function signAccessToken(jwt, {employeeId, sessionId}, now) {
  const issuedAt = getUnixTime(now);
  return jwt.sign({
    sub: employeeId,
    sid: sessionId,
    iat: issuedAt,
    exp: issuedAt + ACCESS_TOKEN_LIFETIME_SECONDS,
  });
}

/** Returns the session id of the Bearer token of `request`, or throws a 401. */
export function verifyAccessToken(jwt, request, now) {
  let claims;
  try {
    claims = jwt.verify(jwt.lookupToken(request));
  } catch {
    throw new UnauthenticatedError();
  }
  if (!(claims.exp > getUnixTime(now))) {
    throw new UnauthenticatedError();
  }
  return claims.sid;
}
