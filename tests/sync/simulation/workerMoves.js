// What a worker may do on a phone. A deletion or a completion is told to the model before it is
// tried, since a kill may come after its commit. A shot or a signature counts once the app says so.
import { deleteJob } from '../../../services/jobs/deleteJob.js';
import { updateJob } from '../../../services/jobs/editJob.js';
import { loadJob } from '../../../services/jobs/jobView.js';
import { addNote, deleteNote, editNote } from '../../../services/jobs/notes.js';
import { deletePhoto, setCaption } from '../../../services/photos/editPhoto.js';
import { completeJob, reopenPersonalJob } from '../../../services/signOff/completion.js';
import { recordRefusal } from '../../../services/signOff/outcomes.js';
import { downloadJobFiles } from '../../../services/sync/downloads.js';
import { drawJpeg } from '../../support/pictures.js';
import { storeReport } from '../../support/storedReport.js';
import { shoot, sign, startJob } from '../../support/worker.js';
import { evidenceIn } from './model.js';

const PICTURES = await Promise.all(
  ['#a33', '#3a3', '#33a', '#aa3'].map((colour) => drawJpeg({ width: 8, height: 8, colour })),
);

export const createWorkerMoves = ({ pick }, { evidence, seals }, mayReopen) => {
  let words = 0;
  const word = () => `Sample ${String((words += 1)).padStart(3, '0')}`;

  const takePhoto = async (workspace, { job }, phase = pick(['before', 'after'])) =>
    evidence.count((await shoot(workspace, job, phase, { bytes: pick(PICTURES) })).id, job.id);

  const takeSignature = async (workspace, { job }) => {
    await sign(workspace, job, { replace: true });
    evidence.count((await loadJob(workspace, job.id)).outcome.id, job.id);
  };

  const signBeforeWork = async (workspace, { job }) => {
    await sign(workspace, job, { replace: true, stage: 'beforeWork' });
    evidence.count((await loadJob(workspace, job.id)).acknowledgement.id, job.id);
  };

  const changeNote = (workspace, { notes }) =>
    notes.length > 0 && pick([editNote, deleteNote])(workspace, pick(notes).id, { text: word() });

  const complete = (workspace, view) => {
    if (view.job.status === 'open') seals.complete(view);
    return completeJob(workspace, view.job.id);
  };

  const reopen = (workspace, { job }) => mayReopen(job) && reopenPersonalJob(workspace, job.id);

  const start = async (workspace) => {
    const view = { job: await startJob(workspace, { reference: word() }) };
    for (const phase of ['before', 'after']) await takePhoto(workspace, view, phase);
    if (pick([true, true, false])) await takeSignature(workspace, view);
  };

  const always = [
    (workspace, { job }) =>
      updateJob(workspace, job.id, { [pick(['customerName', 'siteAddress'])]: word() }),
    (workspace, { job }) => addNote(workspace, job.id, { text: word() }),
    (workspace, { job }) =>
      pick([downloadJobFiles, () => storeReport(workspace, job)])(workspace, job.id),
    (workspace, view) => {
      evidence.deleteSeen(evidenceIn(view));
      return deleteJob(workspace, view.job.id);
    },
  ];
  const byStatus = {
    completed: [reopen, reopen, reopen],
    open: [
      ...[takePhoto, takePhoto, takePhoto, takeSignature, signBeforeWork, changeNote],
      ...[complete, complete, complete, complete, complete],
      (workspace, { job }) =>
        recordRefusal(
          workspace,
          job.id,
          { signerName: word(), refusalReason: word() },
          { replace: true },
        ),
      (workspace, { photos }) =>
        photos.length > 0 && setCaption(workspace, pick(photos).id, { caption: word() }),
      (workspace, { photos }) => {
        const chosen = photos.length > 0 ? [pick(photos)] : [];
        evidence.deleteSeen(chosen);
        return Promise.all(chosen.map(({ id }) => deletePhoto(workspace, id)));
      },
    ],
  };
  return {
    start,
    workOn: (workspace, view) => pick([...always, ...byStatus[view.job.status]])(workspace, view),
  };
};
