import { SetupError } from './config.js';
import { startServer } from './start.js';

try {
  const { url, close } = await startServer();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, close);
  console.log(`Job Photo Evidence API: ${url}`);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
