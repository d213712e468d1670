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

const savePosition = (workspace, position) =>
  workspace.db.write((sql) => writeSetting(sql, 'pullPosition', position));

// Every row is in doubt until the pull from the beginning clears it. What is left is pushed.
const startOver = (workspace) =>
  workspace.db.write(async (sql) => {
    await queueWholeJobs(sql, 'ownerId = ?', workspace.userId);
    await clearFailures(sql);
    await writeSetting(sql, 'pullPosition', {});
  });

const pullPage = async (workspace) => {
  const position = await workspace.db.read(readPosition);
  const membershipsBefore = await workspace.db.read(readMemberships);
  const page = await workspace.server.get('/sync/pull', position, SYNC_REQUEST);
  requireAnswer(Array.isArray(page.changes) && page.checkpoint);

  // The checkpoint goes first and `since` last, so that a kill only makes the same page come again.
  const { since, checkpoint } = page;
  if (checkpoint !== position.checkpoint)
    await savePosition(workspace, { ...position, checkpoint });
  await applyChanges(workspace, page.changes);
  await saveMemberships(workspace, page, membershipsBefore);
  if (since !== position.since) await savePosition(workspace, { since, checkpoint });
  return page.hasMore;
};

const pullPages = async (workspace, afterPage) => {
  let hasMore = true;
  while (hasMore) {
    hasMore = await pullPage(workspace).catch(async (error) => {
      if (error.code !== 'serverRestored') throw error;
      await startOver(workspace);
      return true;
    });
    await afterPage?.();
  }
};

const pullFirstTime = async (workspace) => {
  const { db, sync } = workspace;
  const showProgress = async () => {
    const { count } = await db.read((sql) => sql.first('SELECT count(*) AS count FROM jobIndex'));
    sync.status.setState({ firstPull: 'running', receivedJobs: count });
  };
  try {
    await showProgress();
    await pullPages(workspace, showProgress);
    await db.write((sql) => writeSetting(sql, 'hasPulled', true));
  } catch (error) {
    sync.status.setState({ firstPull: 'failed' });
    throw error;
  }
};

/** Brings the phone up to date with the server, and with the user's place in a company. */
export const pullChanges = async (workspace) => {
  const hasPulled = await workspace.db.read((sql) => readSetting(sql, 'hasPulled'));
  if (!hasPulled) await pullFirstTime(workspace);
  workspace.sync.status.setState({ firstPull: 'done' });
  if (hasPulled) await pullPages(workspace);
  await hideFormerCompanies(workspace);
};
