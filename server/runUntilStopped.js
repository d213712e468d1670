import { SetupError } from './config.js';
import { startServer } from './start.js';

/** Runs the server as a program: prints its address after `name`, or why it could not start. */
export const runUntilStopped = async (name, options) => {
  try {
    const { url, close } = await startServer(options);
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, close);
    console.log(`${name}: ${url}`);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
};
