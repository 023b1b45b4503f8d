import {TEST_PASSWORD} from '@tallyday/dev/testing/company.js';
import {expect} from 'vitest';
import {findDeletedCompanyIds} from '../companyDeletion.repository.js';

/** Calls that return the whole response, and never renew a token. */
export function createAccountCalls(backend) {
  const postAuthRoute = (path, body) =>
    backend.anonymous.send('POST', `/auth/${path}`, body);
  return {
    logIn: (email, password = TEST_PASSWORD) =>
      postAuthRoute('login', {email, password}),
    setPassword: (token, password = TEST_PASSWORD) =>
      postAuthRoute('set-password', {token, password}),
    requestReset: email => postAuthRoute('forgot-password', {email}),
    async isSignedIn(tokens) {
      const responses = [
        await backend.anonymous.send('GET', '/me', undefined, {
          headers: {authorization: `Bearer ${tokens.accessToken}`},
        }),
        await postAuthRoute('refresh', {refreshToken: tokens.refreshToken}),
      ];
      return responses.some(({status}) => status === 200);
    },
  };
}

export function waitForPurge({database}) {
  return expect
    .poll(() => findDeletedCompanyIds(database), {timeout: 20_000})
    .toEqual([]);
}
