import { receiveFile, sendFile } from '../../device/transfer';
import { Problem } from '../../rules/problems';
import { readAnswer, requireAnswer } from './answers';
import { sendRequest, transferFile } from './requests';

/** A call that needs no sign-in. */
export const postAsGuest = async (path, data) =>
  readAnswer(await sendRequest('post', path, { data }));

/**
 * The server, as one user. Calls give the answer's body or reject with a Problem.
 * `onTokens` gets each new pair of tokens, and null once the sign-in has expired.
 */
export const createServerClient = (startingTokens, onTokens) => {
  const closing = new AbortController();
  const { signal } = closing;
  let tokens = startingTokens;
  let refreshing = null;

  const setTokens = async (next) => {
    if (signal.aborted) return;
    tokens = next;
    await onTokens(next);
  };

  const refresh = async () => {
    const data = { refreshToken: tokens.refreshToken };
    const answer = await sendRequest('post', '/auth/refresh', { data, signal });
    if (answer.data?.code === 'signedOut') return setTokens(null);
    const { accessToken, refreshToken } = readAnswer(answer);
    requireAnswer(accessToken && refreshToken);
    return setTokens({ accessToken, refreshToken });
  };

  const attempt = (send) => {
    if (!tokens) throw new Problem('signedOut');
    return send({ headers: { Authorization: `Bearer ${tokens.accessToken}` }, signal });
  };

  const authorised = async (send) => {
    const used = tokens;
    const answer = await attempt(send);
    if (answer.status !== 401) return readAnswer(answer);
    if (tokens === used) refreshing ??= refresh().finally(() => (refreshing = null));
    await refreshing;
    return readAnswer(await attempt(send));
  };

  const call = (method, path, options) =>
    authorised((access) => sendRequest(method, path, { ...options, ...access }));
  const withBody =
    (method) =>
    (path, data = {}, options = {}) =>
      call(method, path, { ...options, data });

  return {
    get: (path, params, options) => call('get', path, { ...options, params }),
    post: withBody('post'),
    put: withBody('put'),
    patch: withBody('patch'),
    delete: (path) => call('delete', path),
    /** Sends the file at `uri` to the media store, and gives `{remoteKey}`. */
    upload: (uri, { kind, recordId }) =>
      authorised((access) =>
        transferFile(sendFile, '/media', { uri, fields: { kind, recordId }, ...access }),
      ),
    /** Saves the answer to `GET path` at `uri`. A failure may leave part of it there. */
    download: (path, uri) =>
      authorised((access) => transferFile(receiveFile, path, { uri, ...access })),
    isSignedIn: () => tokens !== null,
    setTokens,
    /** Ends every call under way, refuses new ones, and gives the last tokens. */
    close: () => {
      const last = tokens;
      tokens = null;
      closing.abort();
      return last;
    },
  };
};
