import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

/** The browser build. It is one page, so no other path falls back to it. */
export const browserAppRoutes = async (app, { webRoot }) => {
  app.addHook('onSend', async (request, reply) => {
    const lasting = reply.statusCode < 400 && HASHED_NAME.test(request.params['*']);
    reply.headers({
      'cache-control': lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      vary: 'accept-encoding',
      // SQLite in the browser needs shared memory, which only an isolated page gets.
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-embedder-policy': 'require-corp',
    });
  });
  await app.register(fastifyStatic, {
    root: resolve(webRoot),
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
  });
};
