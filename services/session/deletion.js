import { z } from 'zod';
import { formatted, line, validate } from '../../rules/fields';
import { Problem } from '../../rules/problems';
import { readMemberships } from '../account/membership';
import { refreshAccount } from '../account/profile';
import { readSetting, writeSetting } from '../database/settings';

const DAY_MS = 24 * 60 * 60 * 1000;

const isTheWord = (text) => text.replaceAll(' ', '').toUpperCase() === 'DELETE';
const deletionForm = z.object({
  word: formatted(line(100, 'typeDelete'), isTheWord, 'typeDelete'),
});

export const requireDeleteWord = (input) => void validate(deletionForm, input);

/** What Delete my data says of the user's jobs before it asks. */
export const previewDeletion = (workspace) =>
  workspace.db.read(async (sql) => ({
    ...(await sql.first(
      'SELECT count(*) AS personalJobs FROM jobIndex JOIN jobs ON id = jobId WHERE orgId IS NULL',
    )),
    hasLeftCompany: (await readMemberships(sql)).removedOrgIds.length > 0,
  }));

const noteUnanswered = (workspace, time) =>
  workspace.db.write((sql) => writeSetting(sql, 'unansweredDeletionMs', time));

/** Resolves once the server no longer has the account. The device's copy is the caller's to erase. */
export const deleteAccount = async (workspace, input) => {
  requireDeleteWord(input);
  try {
    // With no connection this fails before anything is asked for.
    await refreshAccount(workspace);
  } catch (error) {
    // A sign-in that died just after a deletion whose answer was lost means that it went through.
    const askedMs = await workspace.db.read((sql) => readSetting(sql, 'unansweredDeletionMs'));
    if (error.code === 'signedOut' && askedMs && Date.now() - askedMs < DAY_MS) return;
    throw error.code === 'offline' && !askedMs ? new Problem('deletionOffline') : error;
  }
  // A full disk must not stand in the way of deleting.
  await noteUnanswered(workspace, Date.now()).catch(() => {});
  await workspace.server.delete('/me').catch(async (error) => {
    if (error.status < 500) await noteUnanswered(workspace, null);
    throw error;
  });
};
