import {onTestFinished, vi} from 'vitest';
import {createHttpClient} from '../../src/services/http.service.js';
import {createOutbox} from '../../src/store/outbox/createOutbox.js';
import {isEntryFailing} from '../../src/store/outbox/entryState.js';
import {parseOutbox} from '../../src/store/outbox/outboxFormat.js';

/** Returns `methods`, each awaiting `passCheckpoint` before and after its effect. */
function addCheckpoints(methods, passCheckpoint) {
  const wrapMethod =
    method =>
    async (...args) => {
      await passCheckpoint();
      try {
        return await method(...args);
      } finally {
        await passCheckpoint();
      }
    };
  return Object.fromEntries(
    Object.entries(methods).map(([name, method]) => [name, wrapMethod(method)]),
  );
}

function createPlatform(phone, passCheckpoint) {
  const {items, files, gallery} = phone;
  const tokenStorage = {
    loadTokens: () => phone.tokens,
    saveTokens: tokens => (phone.tokens = tokens),
    clearTokens: () => (phone.tokens = null),
  };
  const keyValueStorage = {
    getItem(key) {
      if (phone.shouldFailRead()) {
        throw new Error('The storage read failed.');
      }
      return items.get(key) ?? null;
    },
    setItem(key, text) {
      if (phone.isStorageFull()) {
        throw new Error('Storage is full.');
      }
      items.set(key, text);
    },
  };
  const fileStorage = {
    storeFile(uri) {
      phone.fileCount += 1;
      const fileName = `photo-${phone.fileCount}.jpg`;
      files.set(fileName, gallery[uri]);
      return fileName;
    },
    getUploadPart: name =>
      files.has(name) ? new File([files.get(name)], name) : null,
    deleteFile: name => files.delete(name),
  };
  return {
    tokenStorage: addCheckpoints(tokenStorage, passCheckpoint),
    keyValueStorage: addCheckpoints(keyValueStorage, passCheckpoint),
    fileStorage: addCheckpoints(fileStorage, passCheckpoint),
  };
}

/** One process of the app, wired as `createStore` wires it. */
function createApp(phone) {
  let isKilled = false;
  let reportKilled;
  const killed = new Promise(resolve => (reportKilled = resolve));

  function killApp() {
    isKilled = true;
    reportKilled({status: 'killed'});
  }

  // A killed process never resumes from its storage or network call.
  async function passCheckpoint() {
    if (!isKilled && phone.shouldKillApp()) {
      killApp();
    }
    if (isKilled) {
      await new Promise(() => {});
    }
  }

  const platform = createPlatform(phone, passCheckpoint);
  const httpClient = createHttpClient({
    apiUrl: phone.apiUrl,
    tokenStorage: platform.tokenStorage,
    onReachability: isReachable => (app.isApiReachable = isReachable),
    onSessionChange(employeeId) {
      app.employeeId = employeeId;
      outbox.setEmployeeId(employeeId);
    },
  });
  const listener = {
    onEntriesChange(entries) {
      app.shownEntries = entries;
      entries
        .filter(isEntryFailing)
        .forEach(({id}) => phone.failingIds.add(id));
    },
    onUploadProgress() {},
    onEntrySent() {},
    onNotice: vi.fn(),
    onWarning: vi.fn(),
  };
  const outbox = createOutbox({
    ...platform,
    httpClient: addCheckpoints(httpClient, passCheckpoint),
    listener,
    readClock: () => phone.readClock(),
  });
  const app = {
    platform,
    httpClient,
    outbox,
    listener,
    killApp,
    killed,
    isKilled: () => isKilled,
    async signIn({email, password}) {
      const {data} = await httpClient.sendRequest({
        isPublic: true,
        method: 'POST',
        url: '/auth/login',
        data: {email, password},
      });
      await httpClient.startSession(data);
    },
  };
  return app;
}

/**
 * Creates the durable state of a phone for the current test. `gallery` maps the
 * uri of a photo to its bytes. A test injects faults by replacing
 * `readClock`, `isStorageFull`, `shouldFailRead` or `shouldKillApp`.
 */
export function createPhone(apiUrl, readClock, gallery) {
  const phone = {
    apiUrl,
    gallery,
    readClock,
    tokens: null,
    items: new Map(),
    files: new Map(),
    fileCount: 0,
    // Every entry that has been failing at some time.
    failingIds: new Set(),
    isStorageFull: () => false,
    shouldFailRead: () => false,
    shouldKillApp: () => false,
    getStoredEntries: employeeId =>
      parseOutbox(phone.items.get(`outbox.v1.${employeeId}`) ?? '[]'),

    /** Kills the running app, if any, and starts it again. */
    async launchApp() {
      phone.app?.killApp();
      phone.app = createApp(phone);
      await Promise.race([
        phone.app.httpClient.restoreSession(),
        phone.app.killed,
      ]);
      return phone.app;
    },
  };
  onTestFinished(() => phone.app.killApp());
  return phone;
}
