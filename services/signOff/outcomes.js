import { newId, sha256Hex } from '../../device/crypto';
import { readBytes, writeBase64 } from '../../device/files';
import { validate } from '../../rules/fields';
import { refusalForm, signerForm } from '../../rules/forms';
import { Problem } from '../../rules/problems';
import { changesSince, isSignature, takeSnapshot } from '../../rules/signOff';
import { localNow } from '../../utils/time';
import { addRecord, queueUpload } from '../database/outbox';
import { signaturePath } from '../files/paths';
import { adoptFile, explainFullDisk, withScratchFile } from '../files/storage';
import { requireOpenJob } from '../jobs/guards';
import { readJob } from '../jobs/jobView';
import { requireProcessed, retryPhotos } from '../photos/processed';

// A photo still in the queue when it was shown had no hash yet.
const differsFromShown = (shown, { job, photos }) =>
  changesSince(shown, job, photos).some((change) => change.field !== 'sha256');

const addOutcome = async (sql, workspace, outcome, { replace, shown }) => {
  await requireOpenJob(sql, workspace, outcome.jobId);
  const view = await readJob(sql, workspace, outcome.jobId);
  if (view.outcome && !replace) throw new Problem('outcomeExists');
  if (shown && differsFromShown(shown, view)) throw new Problem('changedDuringSignOff');
  requireProcessed(view.photos);
  const earlier = [view.outcome, ...view.otherOutcomes].map((other) => other?.position ?? 0);
  await addRecord(sql, 'outcomes', {
    ...outcome,
    position: Math.max(...earlier) + 1,
    reopenCount: view.job.reopenCount,
    snapshot: takeSnapshot(view),
  });
};

const startOutcome = async (workspace, jobId, fields) => {
  const outcome = { ...fields, id: newId(), jobId, recordedAt: localNow() };
  await retryPhotos(workspace, jobId);
  return outcome;
};

/**
 * `options.replace` confirms that an earlier outcome may move to the history. `options.shown` is
 * the snapshot on the screen; the outcome is refused if a sync has changed the job since.
 */
export const recordRefusal = async (workspace, jobId, input, options = {}) => {
  const fields = { type: 'refused', ...validate(refusalForm, input) };
  const outcome = await startOutcome(workspace, jobId, fields);
  await workspace.db.write((sql) => addOutcome(sql, workspace, outcome, options));
};

/** `input` is `{signerName, strokes, pngBase64}`; `options` are as for a refusal. */
export const recordSignature = async (workspace, jobId, input, options = {}) => {
  const fields = { type: 'signed', ...validate(signerForm, input) };
  if (!isSignature(input.strokes)) throw new Problem('signatureTooSmall');
  const outcome = await startOutcome(workspace, jobId, fields);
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
