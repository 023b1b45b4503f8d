import * as rules from './fieldRules.js';

/**
 * Returns the expected status by role; `signedOut` is that of a caller with no valid
 * token. The access matrix derives those of `delegate` and `expiredDelegate`.
 */
export function defineAccess(
  owner,
  colleague,
  supervisor,
  hr,
  otherHr,
  signedOut = 401,
) {
  return {
    anonymous: signedOut,
    deactivated: signedOut,
    otherHr,
    colleague,
    owner,
    supervisor,
    hr,
  };
}

export const allowAnyone = status => defineAccess(...Array(6).fill(status));
export const allowSignedIn = status => defineAccess(...Array(5).fill(status));
export const allowAnyHr = status => defineAccess(403, 403, 403, status, status);
export const allowOwnHr = status => defineAccess(403, 403, 403, status, 404);
export const allowOwner = (status, deniedStatus = 404) =>
  defineAccess(status, ...Array(4).fill(deniedStatus));

export const OWNER_AND_MANAGERS = defineAccess(200, 404, 200, 200, 404);
export const MANAGERS = defineAccess(403, 403, 200, 200, 200);

/**
 * `title` is `METHOD /pattern`, then an optional variant. `buildCall(fixture)`
 * returns a valid `{params, query, body}` about the records of `fixture.owner`.
 * `fields` maps each query parameter of a GET, or each body field of another
 * method, to a rule of fieldRules.js. One case per route needs them.
 */
export function defineCase(
  title,
  access,
  {buildCall = () => ({}), fields} = {},
) {
  const route = title.split(' ', 2).join(' ');
  return {title, route, access, buildCall, fields};
}

const queryOwner =
  query =>
  ({owner}) => ({query: {employeeId: owner.id, ...query}});

/** The cases of a `route` that reads the caller's records, or those of `employeeId`. */
export const definePersonCases = (route, fields) => [
  defineCase(route, allowSignedIn(200), {
    fields: {...fields, employeeId: rules.ID},
  }),
  defineCase(`${route} with employeeId`, OWNER_AND_MANAGERS, {
    buildCall: queryOwner(),
  }),
];

/** `definePersonCases` for a `route` that also takes `scope=team`. */
export const defineTeamCases = (route, fields) => [
  ...definePersonCases(route, {
    ...fields,
    scope: rules.matchEnum('own', 'team'),
  }),
  defineCase(`${route} with scope=team`, MANAGERS, {
    buildCall: () => ({query: {scope: 'team'}}),
  }),
  defineCase(`${route} with scope=team and employeeId`, OWNER_AND_MANAGERS, {
    buildCall: queryOwner({scope: 'team'}),
  }),
];

/** Builds a call whose `:id` is that of the record from `getRecord(fixture)`. */
export const targetRecord = (getRecord, buildBody) => async fixture => ({
  params: {id: (await getRecord(fixture)).id},
  body: await buildBody?.(fixture),
});

export const attachBody = buildBody => async fixture => ({
  body: await buildBody(fixture),
});
