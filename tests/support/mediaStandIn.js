import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { LOST, SERVER_FAULT } from './network.js';

/**
 * A media store that is a map of key to bytes; its `rule` takes the server's place on a network.
 * While `isSlow` it emits `held` and answers only at `release`. `isOffline` drops connections, and
 * `isFailing` answers 500.
 */
export const createMediaStandIn = () => {
  const media = Object.assign(new EventEmitter(), {
    files: new Map(),
    isSlow: false,
    isOffline: false,
    isFailing: false,
  });

  const store = async ({ body, headers }) => {
    const form = await new Response(body, { headers }).formData();
    const remoteKey = randomUUID();
    media.files.set(remoteKey, Buffer.from(await form.get('file').arrayBuffer()));
    return { status: 200, body: { remoteKey } };
  };

  const read = ({ url }) => {
    const body = media.files.get(url.split('/').pop());
    return body
      ? { status: 200, type: 'application/octet-stream', body }
      : { status: 404, body: {} };
  };

  media.rule = async (request, pass) => {
    if (!request.url.startsWith('/media')) return pass();
    if (media.isSlow) await Promise.all([once(media, 'release'), media.emit('held')]);
    if (media.isOffline) return LOST;
    if (media.isFailing) return SERVER_FAULT;
    return request.method === 'POST' ? store(request) : read(request);
  };
  return media;
};
