import {serveBrowserApp} from '@tallyday/dev/testing/browserApp.js';
import {
  maskGeneratedIds,
  readFixtureLines,
  RELEASES,
} from '@tallyday/dev/upgrade/fixtureFiles.js';
import {listDifferences} from '@tallyday/dev/upgrade/recordedFields.js';
import {
  collectSubmissions,
  readStoredEntries,
} from '@tallyday/dev/upgrade/scenarios.js';
import {startUpgradedServer} from '@tallyday/dev/upgrade/upgradedServer.js';
import {AT_DEPOT} from './support/drive.js';
import {test as baseTest, expect} from './support/fixtures.js';

function createReleaseTest(release) {
  return baseTest.extend({
    backend: [
      // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
      async ({}, use) => {
        const backend = await startUpgradedServer(release);
        const browserApp = await serveBrowserApp(
          await backend.server.listen({host: '127.0.0.1', port: 0}),
        );
        await use({...backend, appUrl: browserApp.url});
        await browserApp.close();
        await backend.close();
      },
      {scope: 'worker'},
    ],
  });
}

function restoreStorage({page}, storage) {
  return page.evaluate(async ({items, files}) => {
    const cache = await caches.open('outbox-files');
    for (const [filePath, base64] of Object.entries(files)) {
      await cache.put(
        filePath,
        await fetch(`data:image/jpeg;base64,${base64}`),
      );
    }
    localStorage.clear();
    Object.assign(localStorage, items);
  }, storage);
}

/** Punches and requests have separate queues, so only the order within each is defined. */
function groupByQueue(submissions, {convertedPunchKey}) {
  const isPunch = ({url, body}) =>
    url === '/attendance' ||
    (convertedPunchKey && body?.idempotencyKey === convertedPunchKey);
  return {
    punches: submissions.filter(isPunch),
    requests: submissions.filter(submission => !isPunch(submission)),
  };
}

/** Converts the calls of 1.0.0 to the current ones: a punch has no photo, and /submit carries the draft's edits. */
function convertRecordedSubmissions(submissions) {
  return submissions
    .filter(({url}) => !url.endsWith('/submit'))
    .map(submission => {
      const {method, url} = submission;
      const body = {...submission.body};
      delete body.photoUrl;
      return {
        ...submission,
        body,
        ...(method === 'PATCH' && {method: 'POST', url: `${url}/submit`}),
      };
    });
}

/** A punch's `sentAt` is the phone's running clock, which differs between runs. */
function omitSendingTimes(submissions) {
  return submissions.map(submission => {
    const copy = structuredClone(submission);
    delete copy.body?.sentAt;
    return copy;
  });
}

const EXPECTED_BY_RELEASE = {
  '1.0.0': {
    homeTexts: [/^In since 10:0\d/, 'Clock out', 'RM 0.70 / km'],
    refusedTitle: '2 items not sent',
    refusedCount: 2,
    waitingCount: 7,
    outboxTexts: [/^Your phone's clock is ahead/],
    convertSubmissions: convertRecordedSubmissions,
    // A pending request has the warnings that are true now.
    intendedChanges: {
      '$.requests[0].warnings': [{code: 'absent_on_date'}],
      '$.requests[15].warnings': [{code: 'over_monthly_cap'}],
      '$.requests[20].warnings': [{code: 'absent_on_date'}],
      '$.requests[25].warnings': [{code: 'absent_on_date'}],
      '$.requests[26].warnings': [{code: 'absent_on_date'}],
    },
  },
  '2.0.0': {
    homeTexts: [
      /^Out at 10:0\d/,
      'Clock in',
      /^Up to RM\s0\.85/,
      '4.0 km · 1 stop',
      'Unfinished claim',
    ],
    refusedTitle: '1 item not sent',
    refusedCount: 1,
    waitingCount: 11,
    outboxTexts: [],
    convertSubmissions: omitSendingTimes,
    // This punch became a correction request, and stays in the queue of punches.
    convertedPunchKey: 'HAsy6FRFS4oiLT4aZ7ufg',
    async resumeWork(phone) {
      await phone.tapControl(/^Continue/);
      await expect(phone.getInput('Description')).toHaveValue('Printer paper');
      await phone.restartApp();
      await phone.tapButtons('Recording your drive', 'Finish');
      await phone.expectText('RM 2.80');
    },
  },
};

for (const release of RELEASES) {
  const test = createReleaseTest(release);
  const expected = EXPECTED_BY_RELEASE[release];

  test(`storage written by ${release} opens offline, and each waiting entry is sent once`, async ({
    backend,
    openPhone,
    setTime,
  }) => {
    const recorded = Object.fromEntries(
      readFixtureLines(release, 'phone.jsonl'),
    );
    const {staff} = backend.clients;
    await setTime(backend.index.instant);
    const phone = await openPhone(null, AT_DEPOT);
    await expect(phone.getControl('Sign in')).toBeVisible();
    await restoreStorage(phone, recorded.storage);
    await phone.setOffline(true);
    await phone.restartApp();

    await phone.expectHome();
    await phone.expectText(/^Last updated 10:0/, ...expected.homeTexts);
    await phone.auditScreen('upgrade-home');
    for (const [buttonName, text] of Object.entries(recorded.cachedLists)) {
      await phone.tapControl(buttonName);
      await phone.expectText(text);
      await phone.tapControl('Back');
    }
    await phone.tapControl(expected.refusedTitle);
    await expect(phone.getAllByText('Waiting to send')).toHaveCount(
      expected.waitingCount,
    );
    await expect(phone.getAllByText('Not sent')).toHaveCount(
      expected.refusedCount,
    );
    await phone.expectText(...expected.outboxTexts, 'Head office → Seremban');
    await phone.auditScreen('upgrade-outbox');

    const submissions = collectSubmissions(phone.page);
    await phone.setOffline(false);
    await expect
      .poll(async () =>
        listDifferences(
          maskGeneratedIds(release, await readStoredEntries(staff)),
          recorded.storedEntries,
          '$',
          expected.intendedChanges,
        ),
      )
      .toEqual([]);
    await phone.expectNoText('Waiting to send');
    await phone.restartApp();
    await phone.expectText(expected.refusedTitle);
    expect(
      listDifferences(
        groupByQueue(maskGeneratedIds(release, submissions), expected),
        groupByQueue(
          expected.convertSubmissions(recorded.submissions),
          expected,
        ),
      ),
    ).toEqual([]);

    const {requests, punches} = await readStoredEntries(staff);
    const photoUrls = [
      ...requests.flatMap(request => request.attachments ?? []),
      ...punches.flatMap(punch => punch.photoUrl ?? []),
    ];
    for (const url of photoUrls) {
      expect((await staff.send('GET', url)).status).toBe(200);
    }
    await expected.resumeWork?.(phone);
  });
}
