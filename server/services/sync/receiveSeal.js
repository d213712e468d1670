import { isBeforeWork } from '../../../rules/arrangeJob.js';
import { missingForCompletion } from '../../../rules/completion.js';
import { jobStateOf } from '../../../rules/jobState.js';
import { Problem } from '../../../rules/problems.js';
import { readStateRows } from '../records.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const requireNamedRows = (rows, { reopenCount, acknowledgementId, snapshot }) => {
  const [photos, outcomes] = [byId(rows.photos), byId(rows.outcomes)];
  const hasRows =
    snapshot.photos.every(({ id }) => photos.has(id)) &&
    snapshot.outcomeIds.every((id) => outcomes.has(id)) &&
    reopenCount <= jobStateOf(rows).reopenCount;
  if (!hasRows) throw new Problem('rowsMissing');

  const isAsStored = ({ id, sha256, takenAt }) =>
    photos.get(id).sha256 === sha256 && photos.get(id).takenAt === takenAt;
  const isEachOnce = byId(snapshot.photos).size === snapshot.photos.length;
  const isNamed = !acknowledgementId || snapshot.outcomeIds.includes(acknowledgementId);
  if (!isEachOnce || !isNamed || !snapshot.photos.every(isAsStored))
    throw new Problem('sealMismatch');
};

const requireCompletionRule = ({ outcomeId, snapshot: { photos, outcomeIds } }) => {
  const missing = missingForCompletion({ photos, outcome: outcomeIds.includes(outcomeId) });
  if (missing.length > 0) throw new Problem('jobIncomplete', { missing });
};

/** The seal to store, with its time of arrival. One that comes back with its receipt keeps that time. */
export const receiveSeal = async ({ sql, receiptFor }, pushed) => {
  const isReturning = pushed.receipt === receiptFor('seals', pushed);
  if (!isReturning) requireCompletionRule(pushed);
  const rows = await readStateRows(sql, pushed.jobId);
  requireNamedRows(rows, pushed);
  if (isReturning) return pushed;
  if (isBeforeWork(byId(rows.outcomes).get(pushed.outcomeId))) {
    throw new Problem('jobIncomplete', { missing: ['outcome'] });
  }

  // Later than the job's other seals, even if the server's clock has been set back.
  const arrivals = rows.seals.map(({ receivedAt }) => Date.parse(receivedAt) + 1);
  const seal = { ...pushed, receivedAt: new Date(Math.max(Date.now(), ...arrivals)).toISOString() };
  return { ...seal, receipt: receiptFor('seals', seal) };
};
