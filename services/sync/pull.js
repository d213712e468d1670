import { Problem } from '../../rules/problems';
import { readSetting, writeSetting } from '../settings';
import { applyChanges } from './applyChanges';
import { SYNC_REQUEST } from './push';
import { readStanding, saveStanding } from './standing';

const pullPage = async (workspace) => {
  const since = await workspace.db.read((sql) => readSetting(sql, 'pulledUpTo'));
  const standingBefore = await workspace.db.read(readStanding);
  const page = await workspace.server.get('/sync/pull', { since }, SYNC_REQUEST);
  if (!Array.isArray(page.changes)) throw new Problem('badAnswer', { status: 200 });

  await applyChanges(workspace, page.changes);
  await saveStanding(workspace, page, standingBefore);
  // Last, so that a kill only makes the same page come again.
  if (page.since !== since) {
    await workspace.db.write((sql) => writeSetting(sql, 'pulledUpTo', page.since));
  }
  return page.hasMore;
};

export const pullChanges = async (workspace) => {
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(workspace);
};
