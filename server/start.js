import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { addRoutes, createApp } from './app.js';
import { readConfig, SetupError } from './config.js';
import { openDatabase } from './database/openDatabase.js';
import { scheduleHousekeeping } from './services/housekeeping.js';
import { createMailer } from './services/mail.js';
import { createDiskStore } from './services/media/diskStore.js';
import { openS3Store } from './services/media/s3Store.js';

const CLOSING_GRACE_MS = 5000;

// The database takes seconds to open, so a busy port is reported before that.
const checkPort = async ({ host, port }) => {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening').catch(({ code }) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });
  await once(probe.close(), 'close');
};

const createFolder = (path) =>
  mkdir(path, { recursive: true, mode: 0o700 }).catch((error) => {
    throw new SetupError(`DATA_DIR cannot be written to: ${error.message}`);
  });

const createCheckedApp = (config, print) => {
  try {
    return createApp(config, print);
  } catch (error) {
    throw new SetupError(`The TLS files or TRUST_PROXY cannot be used: ${error.message}`);
  }
};

/**
 * Starts the API, and the browser build in `webRoot` if there is one. `print` takes log lines and,
 * on a loopback run with no SMTP_URL, mail. A `SetupError` says what the operator must change.
 */
export const startServer = async ({ env = process.env, webRoot, print = console.log } = {}) => {
  const config = readConfig(env);
  const app = createCheckedApp(config, print);
  await checkPort(config);
  const uploadsDir = join(config.dataDir, 'uploads');
  await createFolder(uploadsDir);
  const context = {
    config,
    uploadsDir,
    log: app.log,
    sendMail: createMailer(config, print),
    store: config.s3 ? await openS3Store(config.s3) : createDiskStore(config.dataDir),
    db: await openDatabase(config),
  };
  try {
    await addRoutes(app, context, webRoot);
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await context.db.close();
    throw error;
  }
  const stopHousekeeping = scheduleHousekeeping(context);

  const shutDown = async () => {
    const cutOff = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
    await stopHousekeeping();
    await context.db.close();
  };
  let closing;
  return { url: app.listeningOrigin, context, close: () => (closing ??= shutDown()) };
};
