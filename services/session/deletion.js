import { z } from 'zod';
import { formatted, line, validate } from '../../rules/fields';
import { Problem, problemMessage } from '../../rules/problems';
import { readMemberships } from '../account/membership';
import { refreshAccount } from '../account/profile';
import { AMONG } from '../database/statements';
import { isRefusal } from '../http/answers';
import { askAccountLoss } from './lostAccount';

const isTheWord = (text) => text.replaceAll(' ', '').toUpperCase() === 'DELETE';
const deletionForm = z.object({
  word: formatted(line(100, 'typeDelete'), isTheWord, 'typeDelete'),
});

export const requireDeleteWord = (input) => void validate(deletionForm, input);

/** What Delete my data says of the user's jobs before it asks. */
export const previewDeletion = (workspace) =>
  workspace.db.read(async (sql) => ({
    ...(await sql.first(
      `SELECT count(*) FILTER (WHERE orgId IS NULL) AS personalJobs,
              count(orgId) FILTER (WHERE id IN (SELECT jobId FROM files
                WHERE isAwaited AND fileState = 'remote')) AS jobsAwaitingOtherPhones
       FROM jobIndex JOIN jobs ON id = jobId`,
    )),
    hasLeftCompany: (await readMemberships(sql)).removedOrgIds.length > 0,
  }));

// A sync repeats what gets these refusals, but they last once the server has closed a handover.
const LASTING_REFUSALS = ['jobNotFound', 'rowsMissing', 'recordNotFound'].map((code) =>
  problemMessage(code),
);

// Waiting would not help a shot that could not be processed, or what the server refuses for any
// reason but the quota.
const COMPANY_WORK_TO_SEND = `
  WITH unsentRows AS (SELECT * FROM outbox WHERE NOT isStored)
  SELECT lastError FROM (
    SELECT jobId, rejected, lastError FROM unsentRows
    WHERE recordId NOT IN (SELECT id FROM photos WHERE fileState = 'captured')
    UNION ALL SELECT jobId, rejected AND NOT isOverQuota, lastError FROM uploads
    WHERE recordId NOT IN (SELECT recordId FROM unsentRows)
  ) JOIN jobs ON jobs.id = jobId
  WHERE orgId IS NOT NULL AND NOT rejected AND NOT coalesce(lastError, '') ${AMONG}
  ORDER BY lastError DESC LIMIT 1`;

const ANY_COMPANY_JOB = 'SELECT 1 FROM jobs WHERE orgId IS NOT NULL LIMIT 1';

const sendCompanyWork = async ({ db, photoQueue, sync }) => {
  if (!(await db.read((sql) => sql.first(ANY_COMPANY_JOB)))) return;
  await photoQueue.idle();
  await sync.retry();
  const unsent = await db.read((sql) => sql.first(COMPANY_WORK_TO_SEND, LASTING_REFUSALS));
  if (!unsent) return;
  const cause = unsent.lastError ?? sync.status.getState().error?.message ?? '';
  throw new Problem('companyWorkUnsent', { cause });
};

const requestDeletion = async (workspace) => {
  // With no connection this fails before anything is asked for.
  await refreshAccount(workspace).catch((error) => {
    throw error.code === 'offline' ? new Problem('deletionOffline') : error;
  });
  await sendCompanyWork(workspace);
  await workspace.server.delete('/me').catch((error) => {
    throw isRefusal(error) || error.code === 'signedOut'
      ? error
      : new Problem('deletionUnconfirmed');
  });
};

/** Resolves once the server says that the account is deleted. The device's copy is the caller's to erase. */
export const deleteAccount = async (workspace, input) => {
  requireDeleteWord(input);
  await requestDeletion(workspace).catch(async (error) => {
    // This try or an earlier one may have gone through, and its answer been lost.
    const loss = await askAccountLoss(workspace).catch(() => null);
    if (loss !== 'deleted') throw loss ? new Problem('accountUnknown') : error;
  });
};
