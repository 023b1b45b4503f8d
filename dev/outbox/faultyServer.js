import {addMinutes} from 'date-fns/addMinutes';
import fastifyPlugin from 'fastify-plugin';
import {beforeAll, beforeEach} from 'vitest';
import {createCompany} from '../testing/company.js';
import {createJpeg} from '../testing/images.js';
import {useTestServer} from '../testing/useTestServer.js';
import {createPhone} from './simulatedPhone.js';

// A fault closes the connection, unless it has a `statusCode` and a `body` to
// answer with. With `isAfterHandler`, the route runs and commits first.
export const DROPPED_REQUEST = {};
export const LOST_RESPONSE = {isAfterHandler: true};
export const SERVER_ERROR = {
  statusCode: 500,
  body: '{"code":"internal_error","message":"Something went wrong."}',
};

function createFaultPlugin(network) {
  const pendingFaults = new WeakMap();
  return fastifyPlugin(async server => {
    server.addHook('preValidation', async (request, reply) => {
      // A test's own clients inject their calls, which cross no network.
      const isInjected = request.headers['user-agent'] === 'lightMyRequest';
      const fault = !isInjected && (await network.selectFault(request));
      pendingFaults.set(request, fault);
      if (fault && !fault.isAfterHandler) {
        return reply.send('');
      }
    });
    server.addHook('onSend', async (request, reply, payload) => {
      const fault = pendingFaults.get(request);
      if (!fault) {
        network.responses.push(`${request.url} ${reply.statusCode}`);
      } else if (fault.statusCode) {
        reply
          .code(fault.statusCode)
          .type(fault.contentType ?? 'application/json');
      } else {
        request.socket.destroy();
      }
      return fault?.body ?? payload;
    });
  });
}

/**
 * Runs the real server on loopback. `network.selectFault(request)` returns the
 * fault of each authenticated or public request, or null, and
 * `network.responses` lists the responses that had none.
 */
export function useFaultyServer() {
  const network = {};
  const backend = useTestServer({plugins: [createFaultPlugin(network)]});
  let apiUrl;
  beforeAll(async () => {
    apiUrl = await backend.server.listen({host: '127.0.0.1', port: 0});
  });
  beforeEach(() => {
    Object.assign(network, {selectFault: () => null, responses: []});
  });

  return {
    backend,
    network,
    /** Stores `entries` in the outbox of `app` while each call meets `fault`. */
    async queueEntries(app, entries, fault = DROPPED_REQUEST) {
      network.selectFault = () => fault;
      for (const entry of entries) {
        await app.outbox.submitEntry(entry);
      }
      await app.outbox.flushEntries();
      network.selectFault = () => null;
    },

    /** Resolves once a call to `url` arrives, with the function that lets it continue. */
    holdRequest: url =>
      new Promise(reportRequest => {
        network.selectFault = request => {
          if (request.url === url) {
            network.selectFault = () => null;
            return new Promise(resumeRequest => reportRequest(resumeRequest));
          }
        };
      }),

    expireAccessTokens: () =>
      backend.clock.set(addMinutes(backend.clock.now(), 15)),

    /** Creates a company, and a phone on which its `hr` is signed in. */
    async openApp() {
      const company = await createCompany(backend);
      const phone = createPhone(apiUrl, () => backend.clock.now(), {
        'photo.jpg': await createJpeg(),
        'damaged.jpg': 'not an image',
      });
      const app = await phone.launchApp();
      await app.signIn(company.hr);
      await app.outbox.flushEntries();
      network.responses = [];
      return {...company, phone, app};
    },
  };
}
