import axios from 'axios';
import pLimit from 'p-limit';
import {REQUEST_TIMEOUT_MS} from '../config/constants';

/**
 * A failed call. `body` is `{code, message, statusCode?, fields?}`: the API's error,
 * or one of the codes below when no answer came from the API.
 */
export class HttpError extends Error {
  constructor(body) {
    super(body.message);
    this.body = body;
  }
}

const TIMEOUT = {
  code: 'timeout',
  message: 'The server took too long to answer.',
};
const NETWORK_FAILURE = {
  code: 'network_failure',
  message: 'Tallyday cannot be reached. This needs a connection.',
};
const UNEXPECTED_RESPONSE = {
  code: 'unexpected_response',
  message: 'Tallyday is not answering properly. Try again shortly.',
};
const SESSION_ENDED = {code: 'session_ended', message: 'Sign in to continue.'};

const EMPTY_BODY_STATUS_CODES = [204, 304];
const DOWNLOAD_CONTENT_TYPE = /^(text\/csv|image\/|application\/(pdf|zip))/;

function describeFailure({code, response}) {
  if (!response) {
    return code === 'ETIMEDOUT' ? TIMEOUT : NETWORK_FAILURE;
  }
  const body = response.data?.code ? response.data : UNEXPECTED_RESPONSE;
  return {...body, statusCode: response.status};
}

/** Whether a successful `response` is not the API's: a Wi-Fi sign-in page, say. */
function isForeignResponse({status, data, headers}, {responseType}) {
  if (EMPTY_BODY_STATUS_CODES.includes(status)) {
    return false;
  }
  // The API names the type of each download. axios leaves text that is not JSON unparsed.
  return responseType
    ? !DOWNLOAD_CONTENT_TYPE.test(headers['content-type'])
    : typeof data === 'string';
}

/**
 * Creates the app's HTTP client, which owns the tokens. `onSessionChange` gets
 * the signed-in employee's id, or null. `onReachability` gets whether the API
 * answered each call. `onSessionRevoked` gets the id of an employee whom the
 * server has signed out.
 */
export function createHttpClient({
  apiUrl,
  tokenStorage,
  onSessionChange,
  onReachability,
  onSessionRevoked,
}) {
  const axiosClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  // Replaced on every sign-in and sign-out, so identity tells sessions apart.
  let session = null;
  const runSerially = pLimit(1);

  /** Saves `tokens`, or clears them if null. A slow save cannot undo a later clear. */
  function writeTokens(tokens) {
    return runSerially(() =>
      tokens ? tokenStorage.saveTokens(tokens) : tokenStorage.clearTokens(),
    );
  }

  function setSession(tokens) {
    session = tokens && {tokens, pendingRefresh: null};
    onSessionChange(tokens?.employeeId ?? null);
  }

  async function sendOnce(config) {
    const response = await axiosClient.request(config).catch(error => {
      if (!axios.isCancel(error)) {
        onReachability(Boolean(error.response?.data?.code));
      }
      throw new HttpError(describeFailure(error));
    });
    const isApiResponse = !isForeignResponse(response, config);
    onReachability(isApiResponse);
    if (!isApiResponse) {
      throw new HttpError(UNEXPECTED_RESPONSE);
    }
    return response;
  }

  function assertCurrent(callSession) {
    if (!callSession || callSession !== session) {
      throw new HttpError(SESSION_ENDED);
    }
  }

  async function clearSession() {
    setSession(null);
    await writeTokens(null);
  }

  async function refreshTokens(callSession) {
    const {employeeId, refreshToken} = callSession.tokens;
    try {
      const {data} = await sendOnce({
        method: 'POST',
        url: '/auth/refresh',
        data: {refreshToken},
      });
      assertCurrent(callSession);
      const tokens = {
        employeeId,
        accessToken: data.accessToken,
        refreshToken: data.refreshToken,
      };
      await writeTokens(tokens);
      callSession.tokens = tokens;
    } catch (error) {
      if (error.body?.code === 'unauthenticated' && callSession === session) {
        await clearSession();
        await onSessionRevoked?.(employeeId);
      }
      throw error;
    } finally {
      callSession.pendingRefresh = null;
    }
  }

  async function sendInSession(callSession, config) {
    assertCurrent(callSession);
    const response = await sendOnce({
      ...config,
      headers: {
        ...config.headers,
        Authorization: `Bearer ${callSession.tokens.accessToken}`,
      },
    });
    assertCurrent(callSession);
    return response;
  }

  return {
    /**
     * Sends an axios `config`. After a 401 it refreshes the tokens, once for all
     * concurrent calls, and retries once. With `employeeId`, the call fails
     * unless that employee is signed in. `isPublic` sends no token.
     */
    async sendRequest({isPublic, employeeId, ...config}) {
      if (isPublic) {
        return sendOnce(config);
      }
      const isOtherEmployee =
        employeeId && employeeId !== session?.tokens.employeeId;
      const callSession = isOtherEmployee ? null : session;
      const sentTokens = callSession?.tokens;
      try {
        return await sendInSession(callSession, config);
      } catch (error) {
        if (error.body?.statusCode !== 401) {
          throw error;
        }
      }
      assertCurrent(callSession);
      if (callSession.tokens === sentTokens) {
        await (callSession.pendingRefresh ??= refreshTokens(callSession));
      }
      return sendInSession(callSession, config);
    },

    async restoreSession() {
      setSession(await tokenStorage.loadTokens());
    },

    async startSession({accessToken, refreshToken, employee}) {
      const tokens = {employeeId: employee.id, accessToken, refreshToken};
      await writeTokens(tokens);
      setSession(tokens);
    },

    /** Signs out on this phone even when the server cannot be told. */
    async endSession() {
      if (!session) {
        return;
      }
      const {refreshToken} = session.tokens;
      await clearSession();
      sendOnce({
        method: 'POST',
        url: '/auth/logout',
        data: {refreshToken},
      }).catch(() => {});
    },
  };
}
