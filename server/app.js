import cors from '@fastify/cors';
import Fastify from 'fastify';
import { Problem } from '../rules/problems.js';
import { isLoopback } from './config.js';
import { sendError } from './http/errors.js';
import { loggerOptions } from './http/logging.js';
import { requireSignIn } from './http/signedIn.js';
import { authRoutes } from './routes/auth.js';
import { browserAppRoutes } from './routes/browserApp.js';
import { companyJobRoutes } from './routes/companyJobs.js';
import { linkPageRoute } from './routes/linkPage.js';
import { meRoutes } from './routes/me.js';
import { mediaRoutes } from './routes/media.js';
import { orgRoutes } from './routes/orgs.js';
import { syncRoutes } from './routes/sync.js';

const SIGNED_IN_ROUTES = [meRoutes, syncRoutes, mediaRoutes, orgRoutes, companyJobRoutes];

const HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

export const createApp = (config, print) =>
  Fastify({
    https: config.tls,
    trustProxy: config.trustProxy,
    logger: loggerOptions(config.logLevel, print),
    bodyLimit: 64 * 1024,
    // Only silence ends a request: a large report on a weak signal takes as long as it takes.
    connectionTimeout: 120_000,
    frameworkErrors: sendError,
  });

// Many clients declare JSON on every request, even one with no body.
const allowEmptyJson = (app) => {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parse(request, body, done) : done(null, undefined),
  );
};

export const addRoutes = async (app, context, webRoot) => {
  const { config, db } = context;
  allowEmptyJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Problem('routeNotFound'), request, reply),
  );
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
    if (!config.local) reply.header('strict-transport-security', 'max-age=31536000');
  });
  if (config.local) {
    // For Expo's development server, which serves the app from another port.
    await app.register(cors, {
      origin: (origin, done) =>
        done(null, URL.canParse(origin) && isLoopback(new URL(origin).hostname)),
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }

  app.get('/health', { logLevel: 'warn' }, async () => {
    await db.system.run('SELECT 1');
    return { status: 'ok' };
  });
  app.register(authRoutes, { context });
  app.register(linkPageRoute, { hasBrowserApp: Boolean(webRoot) });
  app.register(async (scope) => {
    requireSignIn(scope, db);
    for (const routes of SIGNED_IN_ROUTES) scope.register(routes, { context });
  });
  if (webRoot) app.register(browserAppRoutes, { webRoot });
};
