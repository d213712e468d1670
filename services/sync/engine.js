import { createStore } from 'zustand/vanilla';
import { watchConnection, watchReturnToApp } from '../../device/network';
import { createSerialQueue } from '../../utils/serialQueue';
import { writeProfile } from '../account/profile';
import { noteSynced } from './backlog';
import { delayAfter, LONGEST_DELAY_MS, SHORTEST_DELAY_MS } from './backoff';
import { readHasPulled } from './pull';
import { hasNewRows } from './push';
import { clearFailures } from './retry';
import { synchronise } from './synchronise';
import { endBackoff, msUntilNextUpload } from './uploads';

// Lets a burst of writes go up together.
const WRITE_DELAY_MS = 1000;

const ignore = () => {};

/** Decides when a workspace syncs. Nothing here rejects: what went wrong is in `status`. */
export const createSyncEngine = async (workspace) => {
  const { db, server } = workspace;
  const hasPulled = await db.read(readHasPulled);
  const status = createStore(() => ({
    isRunning: false,
    isOffline: false,
    isSignInExpired: !server.isSignedIn(),
    error: null,
    /** False until this phone has had all the user's jobs. Till then an empty list proves nothing. */
    hasPulled,
    /** The user's jobs that the first pull has brought so far. */
    receivedJobs: 0,
  }));
  const inTurn = createSerialQueue();
  let running = null;
  let checking = null;
  let isWanted = false;
  let isProfileCurrent = false;
  let failures = 0;
  let hasWoken = false;
  let watchers = null;
  let wakeTimer;
  let writeTimer = null;

  /** Gives how long to rest before the next sync. */
  const syncOnce = async () => {
    const isTimed = hasWoken;
    hasWoken = false;
    try {
      const error = await synchronise(workspace, { inTurn, shouldYield: () => isWanted });
      const user = isProfileCurrent ? null : (await server.get('/me')).user;
      const untilUpload = await db.write(async (sql) => {
        if (user) await writeProfile(sql, user);
        if (!error) await noteSynced(sql);
        return (await msUntilNextUpload(sql)) ?? LONGEST_DELAY_MS;
      });
      isProfileCurrent = true;
      failures = 0;
      status.setState({ error, isOffline: false });
      return Math.min(Math.max(untilUpload, SHORTEST_DELAY_MS), LONGEST_DELAY_MS);
    } catch (error) {
      // Only a timed retry lengthens the wait, or a job's hundred writes would make it the longest.
      if (failures === 0 || isTimed) failures += 1;
      status.setState({ error, isOffline: error.code === 'offline' });
      return delayAfter(failures);
    }
  };

  const syncWhileWanted = async () => {
    clearTimeout(wakeTimer);
    let restMs;
    while (isWanted && server.isSignedIn()) {
      isWanted = false;
      restMs = await syncOnce();
    }
    running = null;
    status.setState({ isRunning: false });
    if (watchers) wakeTimer = setTimeout(wake, restMs);
  };

  /** Resolves after a sync that began after this call. */
  const run = async () => {
    if (!server.isSignedIn()) return;
    isWanted = true;
    running ??= syncWhileWanted();
    status.setState({ isRunning: true });
    await running;
  };

  const wake = () => {
    hasWoken = true;
    return run();
  };

  const runAfter = (task) => db.write(task).then(run, run);

  // A sync's own writes start no other, since its rows look untried only while they are exchanged.
  const checkWrites = async () => {
    writeTimer = null;
    if (await inTurn(() => db.read(hasNewRows))) run();
  };
  const onWrite = () => {
    writeTimer ??= setTimeout(() => (checking = checkWrites().catch(ignore)), WRITE_DELAY_MS);
  };

  // The system's word on the network is only a hint, so "offline" stops nothing.
  const onConnection = (isConnected) => {
    if (!isConnected) status.setState({ isOffline: true });
    else if (status.getState().isOffline) runAfter(endBackoff);
  };

  return {
    status,
    run,
    /** Syncs at the user's request: one job's failures, or all, get a fresh start. */
    retry: (jobId) => runAfter((sql) => clearFailures(sql, jobId)),
    /** Syncs now, and from now on after a write, on reconnecting and on returning to the app. */
    start: () => {
      watchers ??= [db.onChange(onWrite), watchConnection(onConnection), watchReturnToApp(run)];
      return runAfter(endBackoff);
    },
    /** Call it once the server client is closed, which ends what is under way. */
    stop: async () => {
      watchers?.forEach((unwatch) => unwatch());
      watchers = null;
      clearTimeout(wakeTimer);
      clearTimeout(writeTimer);
      await Promise.all([running, checking]);
    },
  };
};
