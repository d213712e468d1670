import { Problem } from '../../rules/problems';
import { readMemberships, saveMemberships } from '../account/membership';
import { readSetting, writeSetting } from '../database/settings';
import { applyChanges } from './applyChanges';
import { SYNC_REQUEST } from './push';

const pullPage = async (workspace) => {
  const since = await workspace.db.read((sql) => readSetting(sql, 'pulledUpTo'));
  const membershipsBefore = await workspace.db.read(readMemberships);
  const page = await workspace.server.get('/sync/pull', { since }, SYNC_REQUEST);
  if (!Array.isArray(page.changes)) throw new Problem('badAnswer', { status: 200 });

  await applyChanges(workspace, page.changes);
  await saveMemberships(workspace, page, membershipsBefore);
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
