/**
 * Calls the API of the Fastify `server` in process. With an `account`
 * (`{accessToken, refreshToken, employee, password}`) the client has the
 * employee's `id`, `name` and `email`, and renews its tokens when a moved clock
 * has expired them.
 */
export function createApiClient(server, account) {
  let tokens = account;

  async function injectRequest(method, url, body, options) {
    const response = await server.inject({
      method,
      url,
      body,
      ...options,
      headers: {
        ...(tokens && {authorization: `Bearer ${tokens.accessToken}`}),
        ...options?.headers,
      },
    });
    const isJson =
      response.body && response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      rawBody: response.rawPayload,
    };
  }

  async function renewTokens() {
    let response = await injectRequest('POST', '/auth/refresh', {
      refreshToken: tokens.refreshToken,
    });
    if (response.status !== 200) {
      response = await injectRequest('POST', '/auth/login', {
        email: account.employee.email,
        password: account.password,
      });
    }
    tokens = response.status === 200 ? response.body : tokens;
  }

  /** Returns `{status, headers, body, rawBody}` for any status. */
  async function send(method, url, body, options) {
    const response = await injectRequest(method, url, body, options);
    if (response.status !== 401 || !account) {
      return response;
    }
    await renewTokens();
    return injectRequest(method, url, body, options);
  }

  /** Creates a function that returns the body, or throws unless the status is 2xx. */
  const createCall = method => async (url, body) => {
    const response = await send(method, url, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${url} answered ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    id: account?.employee.id,
    companyId: account?.employee.companyId,
    name: account?.employee.name,
    email: account?.employee.email,
    password: account?.password,
    getTokens: () => tokens,
    send,
    get: createCall('GET'),
    post: createCall('POST'),
    patch: createCall('PATCH'),
    put: createCall('PUT'),
    delete: createCall('DELETE'),
    async uploadImage(content) {
      return (await createCall('POST')('/uploads', createUploadForm(content)))
        .url;
    },
  };
}

export function createUploadForm(content) {
  const form = new FormData();
  form.append('file', new Blob([content], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** Registers a company and returns the client of its HR administrator. */
export async function registerCompany(server, registration) {
  const tokens = await createApiClient(server).post(
    '/auth/register-company',
    registration,
  );
  return createApiClient(server, {...tokens, password: registration.password});
}

/** Invites `person` as `hr`, sets their password and returns their client. */
export async function addActivatedPerson({server, mailbox}, hr, person) {
  const {email} = await hr.post('/admin/people', person);
  const tokens = await createApiClient(server).post('/auth/set-password', {
    token: await mailbox.takeCode(email),
    password: hr.password,
  });
  return createApiClient(server, {...tokens, password: hr.password});
}
