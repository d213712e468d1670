// One exchange with the server. Each gives `{status, data}`, or fails as `offline` or `serverSilent`.
import axios from 'axios';
import { serverAddress } from '../../device/serverAddress';
import { Problem } from '../../rules/problems';

const REQUEST_TIMEOUT_MS = 20_000;
const STALL_TIMEOUT_MS = 60_000;

const noAnswer = (cause, hasTimedOut) =>
  new Problem(hasTimedOut ? 'serverSilent' : 'offline', {}, { cause });

export const sendRequest = async (method, path, options) =>
  axios
    .request({
      method,
      url: serverAddress() + path,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: () => true,
      ...options,
    })
    .catch((error) => {
      throw noAnswer(error, /timeout/i.test(error.message));
    });

/** A file on a weak signal takes as long as it takes, so only a stall ends it. */
export const transferFile = async (transfer, path, { signal, ...options }) => {
  const url = serverAddress() + path;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALL_TIMEOUT_MS);
  const onProgress = () => {
    clearTimeout(timer);
    timer &&= setTimeout(abort, STALL_TIMEOUT_MS);
  };
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    return await transfer(url, { ...options, onProgress, signal: controller.signal });
  } catch (error) {
    throw noAnswer(error, controller.signal.aborted);
  } finally {
    clearTimeout(timer);
    timer = null;
    signal.removeEventListener('abort', abort);
  }
};
