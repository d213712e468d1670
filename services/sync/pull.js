import { LIMITS } from '../../rules/limits';
import { readMemberships, saveMemberships } from '../account/membership';
import { queueWholeJobs } from '../database/outbox';
import { readSetting, writeSetting } from '../database/settings';
import { requireAnswer } from '../http/answers';
import { applyChanges } from './applyChanges';
import { hideFormerCompanies } from './followMembership';
import { SYNC_REQUEST } from './push';
import { clearFailures } from './retry';

// `since` is where the next page starts. `checkpoint` is the latest moment of the server's history
// that this phone has relied on; a server that was restored from before it does not know it.
const readPosition = async (sql) => (await readSetting(sql, 'pullPosition')) ?? {};

const savePosition = (position) => (sql) => writeSetting(sql, 'pullPosition', position);

// Every row is in doubt until the pull from the beginning clears it. What is left is pushed.
const startOver = (workspace) =>
  workspace.db.write(async (sql) => {
    await queueWholeJobs(sql, 'ownerId = ?', workspace.userId);
    await clearFailures(sql);
    await writeSetting(sql, 'pullPosition', {});
  });

const pullPage = async (workspace, limit) => {
  const position = await workspace.db.read(readPosition);
  const membershipsBefore = await workspace.db.read(readMemberships);
  const page = await workspace.server.get('/sync/pull', { ...position, limit }, SYNC_REQUEST);
  requireAnswer(Array.isArray(page.changes) && page.checkpoint);

  // The checkpoint goes first, since a purge is followed before the rest of its page is saved.
  const { since, checkpoint } = page;
  if (checkpoint !== position.checkpoint)
    await workspace.db.write(savePosition({ ...position, checkpoint }));
  if (since !== position.since)
    await applyChanges(workspace, page.changes, savePosition({ since, checkpoint }));
  await saveMemberships(workspace, page, membershipsBefore);
  return page.hasMore;
};

const pullPages = async (workspace, { limit, afterPage } = {}) => {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPage(workspace, limit).catch(async (error) => {
      if (error.code !== 'serverRestored') throw error;
      await startOver(workspace);
      return true;
    });
    await afterPage?.();
  }
};

export const readHasPulled = async (sql) => Boolean(await readSetting(sql, 'hasPulled'));

/** Also for a new account, which has no jobs to wait for. */
export const noteFirstPullDone = async ({ db, sync }) => {
  await db.write((sql) => writeSetting(sql, 'hasPulled', true));
  sync.status.setState({ hasPulled: true });
};

const pullFirstTime = async (workspace) => {
  const { db, sync } = workspace;
  // Long pages are quicker in all, but the shutter waits behind one, and a weak signal may not carry it.
  const limit = sync.status.getState().error ? undefined : LIMITS.pullItems;
  const showProgress = async () => {
    const { count } = await db.read((sql) => sql.first('SELECT count(*) AS count FROM jobIndex'));
    sync.status.setState({ receivedJobs: count });
  };
  await showProgress();
  await pullPages(workspace, { limit, afterPage: showProgress });
  await noteFirstPullDone(workspace);
};

/** Brings the phone up to date with the server, and with the user's place in a company. */
export const pullChanges = async (workspace) => {
  if (workspace.sync.status.getState().hasPulled) await pullPages(workspace);
  else await pullFirstTime(workspace);
  await hideFormerCompanies(workspace);
};
