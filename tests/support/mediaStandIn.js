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

  // The server takes the file too, because a phone believes in a key only once a pull shows it.
  const store = async ({ body, headers }, pass) => {
    const form = await new Response(body, { headers }).formData();
    const answer = await pass();
    const { remoteKey } = JSON.parse(answer.body);
    media.files.set(remoteKey, Buffer.from(await form.get('file').arrayBuffer()));
    return answer;
  };

  const read = ({ url }) => {
    const body = media.files.get(url.split('/').pop());
    return body
      ? { status: 200, type: 'application/octet-stream', body }
      : { status: 404, body: {} };
  };

  media.rule = async (request, pass) => {
    if (!request.url.startsWith('/media') || request.url === '/media/held') return pass();
    if (media.isSlow) await Promise.all([once(media, 'release'), media.emit('held')]);
    if (media.isOffline) return LOST;
    if (media.isFailing) return SERVER_FAULT;
    return request.method === 'POST' ? store(request, pass) : read(request);
  };
  return media;
};
