import {test as baseTest, expect} from '@playwright/test';
import {createMailbox} from '@tallyday/dev/mailbox.js';
import {startSmtpCatcher} from '@tallyday/dev/smtpCatcher.js';
import {serveBrowserApp} from '@tallyday/dev/testing/browserApp.js';
import {
  DEFAULT_INSTANT,
  startTestServer,
} from '@tallyday/dev/testing/testServer.js';
import {Phone} from './Phone.js';

export {expect};

async function createSession(backend, {email, password}) {
  const {employee, accessToken, refreshToken} = await backend.anonymous.post(
    '/auth/login',
    {email, password},
  );
  return {employeeId: employee.id, accessToken, refreshToken};
}

export const test = baseTest.extend({
  /** A file that sets its own value gets its own worker, and so an empty database. */
  databaseGroup: ['shared', {scope: 'worker', option: true}],

  /** The real server, database and SMTP catcher of this worker. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const mailbox = createMailbox();
      const smtpCatcher = await startSmtpCatcher({
        onMessage: mailbox.addMessage,
      });
      const backend = await startTestServer({
        mailbox,
        variables: {SMTP_URL: smtpCatcher.url},
      });
      const browserApp = await serveBrowserApp(
        await backend.server.listen({host: '127.0.0.1', port: 0}),
      );
      await use({...backend, appUrl: browserApp.url});
      await browserApp.close();
      await backend.close();
      await smtpCatcher.close();
    },
    {scope: 'worker'},
  ],

  /** `await setTime(instant)` sets the clocks of the server and of every phone. */
  setTime: [
    async ({backend, browser}, use) => {
      backend.clock.set(DEFAULT_INSTANT);
      await use(async instant => {
        backend.clock.set(instant);
        await Promise.all(
          browser
            .contexts()
            .map(context => context.clock.setSystemTime(new Date(instant))),
        );
      });
    },
    {auto: true},
  ],

  /**
   * `await openPhone(account?, contextOptions?)` returns a `Phone` with its own
   * storage, signed in as `account`. An uncaught page error fails the test.
   */
  async openPhone({backend, browser}, use) {
    const pageErrors = [];
    await use(async (account, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      // The phone's clock runs, because React Native animates on Date.now().
      await context.clock.setSystemTime(backend.clock.now());
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack));
      const phone = new Phone(page);
      if (account) {
        await phone.launchWithTokens(
          backend.appUrl,
          await createSession(backend, account),
        );
      } else {
        await page.goto(backend.appUrl);
      }
      return phone;
    });
    await Promise.all(browser.contexts().map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
