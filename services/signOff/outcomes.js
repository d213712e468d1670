import { t } from '../../data/i18n';
import { newId, sha256Hex } from '../../device/crypto';
import { readBytes, writeBase64 } from '../../device/files';
import { isBeforeWork, signOffsOf } from '../../rules/arrangeJob';
import { validate } from '../../rules/fields';
import { refusalForm, signerForm } from '../../rules/forms';
import { Problem } from '../../rules/problems';
import { asBeforeWork, changesSince, isSignature, takeSnapshot } from '../../rules/signOff';
import { localNow } from '../../utils/time';
import { addRecord, queueUpload } from '../database/outbox';
import { signaturePath } from '../files/paths';
import { adoptFile, explainFullDisk, withScratchFile } from '../files/storage';
import { requireOpenJob } from '../jobs/guards';
import { indexJobs } from '../jobs/jobIndex';
import { readJob } from '../jobs/jobView';

// It never waits for the photo queue, so a photo that is still there has no hash in the snapshot.
const addOutcome = async (sql, workspace, outcome, { replace, shown }) => {
  await requireOpenJob(sql, workspace, outcome.jobId);
  const whole = await readJob(sql, workspace, outcome.jobId);
  const [view, replaced] = isBeforeWork(outcome)
    ? [asBeforeWork(whole, t('signOff.beforeWorkWording')), whole.acknowledgement]
    : [whole, whole.outcome];
  if (replaced && !replace) throw new Problem('outcomeExists');
  if (isBeforeWork(outcome) && view.photos.length === 0) throw new Problem('noBeforePhotos');
  if (shown && changesSince(shown, view.job, view.photos).length > 0) {
    throw new Problem('changedDuringSignOff');
  }
  await addRecord(sql, 'outcomes', {
    ...outcome,
    position: Math.max(0, ...signOffsOf(view).map(({ position }) => position)) + 1,
    reopenCount: view.job.reopenCount,
    snapshot: takeSnapshot(view),
  });
  await indexJobs(sql, workspace, [outcome.jobId]);
};

const startOutcome = (jobId, fields) => ({ ...fields, id: newId(), jobId, recordedAt: localNow() });

/**
 * `input` is `{signerName, refusalReason, refusalKind}`. `options.replace` confirms that an earlier
 * outcome may move to the history. `options.shown` is the snapshot on the screen; the outcome is
 * refused if a sync has changed the job since.
 */
export const recordRefusal = async (workspace, jobId, input, options = {}) => {
  const outcome = startOutcome(jobId, { type: 'refused', ...validate(refusalForm, input) });
  await workspace.db.write((sql) => addOutcome(sql, workspace, outcome, options));
};

/**
 * `input` is `{signerName, strokes, pngBase64}`. `options` are as for a refusal, and a `stage` of
 * 'beforeWork' makes it the job's acknowledgement in place of its outcome.
 */
export const recordSignature = async (workspace, jobId, input, options = {}) => {
  const stage = options.stage ?? 'afterWork';
  const fields = { type: 'signed', stage, ...validate(signerForm, input) };
  if (!isSignature(input.strokes)) throw new Problem('signatureTooSmall');
  const outcome = startOutcome(jobId, fields);
  await withScratchFile(workspace, async (uri) => {
    await writeBase64(uri, input.pngBase64);
    const bytes = await readBytes(uri);
    const signed = { ...outcome, sha256: await sha256Hex(bytes), byteSize: bytes.length };
    await adoptFile(workspace, { fromUri: uri, path: signaturePath(outcome) }, async (sql) => {
      await addOutcome(sql, workspace, signed, options);
      await queueUpload(sql, 'signature', outcome);
    });
  }).catch(async (error) => {
    throw await explainFullDisk(error);
  });
};
