import assert from 'node:assert/strict';

export const PASSWORD = 'sample password';

export const emailOf = (name) => `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`;

/** Calls the API. `call` gives `{status, headers, body}`; `ok` gives the body, and fails unless 200. */
export const apiClient = (url, accessToken) => {
  const call = async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: answeredJson ? JSON.parse(bytes) : bytes };
  };

  const ok = async (method, path, body) => {
    const answer = await call(method, path, body);
    if (answer.status !== 200) assert.fail(`${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  const upload = (kind, recordId, bytes) => {
    const form = new FormData();
    form.append('file', new Blob([bytes]), 'file');
    form.append('kind', kind);
    form.append('recordId', recordId);
    return call('POST', '/media', form);
  };

  /** Pushes `[table, record]` pairs, and gives each one's `'ok'` or error code. */
  const push = async (...rows) => {
    const items = rows.map(([table, record]) => {
      return { table, record, recordId: record.id, op: record.deleted ? 'delete' : 'upsert' };
    });
    const { results } = await ok('POST', '/sync/push', { items });
    return results.map(({ status, error }) => error?.code ?? status);
  };

  const pull = (since = '') => ok('GET', `/sync/pull?since=${since}`);

  return { call, ok, upload, push, pull };
};

export const signedInClient = (url, { user, ...tokens }) => ({
  ...user,
  ...tokens,
  ...apiClient(url, tokens.accessToken),
});

export const signUpAt = async (url, name) => {
  const account = { email: emailOf(name), password: PASSWORD, displayName: name };
  return signedInClient(url, await apiClient(url).ok('POST', '/auth/signup', account));
};
