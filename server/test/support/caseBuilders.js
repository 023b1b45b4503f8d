/** Returns the expected status by role; `signedOut` is that of a caller with no valid token. */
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
export const allowOwner = (status, refusal = 404) =>
  defineAccess(status, ...Array(4).fill(refusal));

/** `title` is `METHOD /pattern`, then an optional variant. */
export function defineCase(title, access, buildCall = () => ({}), requestType) {
  const route = title.split(' ', 2).join(' ');
  return {title, route, access, buildCall, requestType};
}

/** Builds a call whose `:id` is that of the record from `getRecord(fixture)`. */
export const targetRecord = (getRecord, buildBody) => async fixture => ({
  params: {id: (await getRecord(fixture)).id},
  body: buildBody?.(fixture),
});

export const attachBody = buildBody => async fixture => ({
  body: await buildBody(fixture),
});
