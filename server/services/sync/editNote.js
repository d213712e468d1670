import { isOwnWords } from '../../../rules/completion.js';
import { changedValues, stampEdit } from '../../../rules/conflicts.js';
import { jobStateOf } from '../../../rules/jobState.js';
import { Problem } from '../../../rules/problems.js';
import { toRecord } from '../../../rules/records.js';
import { foldForSearch } from '../../../rules/text.js';
import { readStateRows } from '../records.js';
import { applyEdit } from './pushedJob.js';

// The job's state is read from its rows, because a reopening may have come in this very push.
const mayChangeText = async ({ sql }, kept, edited) =>
  isOwnWords(kept) &&
  ![null, kept.editId].includes(edited.editId) &&
  jobStateOf(await readStateRows(sql, kept.jobId)).status === 'open';

// The kept text becomes the later edit, so the phone that was refused takes it back in its pull.
const withKeptText = (kept, edited, pushed) => {
  const later = new Date(Date.parse(pushed.updatedAt ?? pushed.createdAt) + 1).toISOString();
  const stamps = stampEdit('notes', edited, ['text', 'editId'], later);
  return { ...edited, text: kept.text, editId: kept.editId, ...stamps };
};

/** "In report" can change at any time, and the worker's own text while the job is open. */
export const editNote = async (batch, job, stored, pushed) => {
  const { authorId, ...kept } = toRecord('notes', stored);
  const edited = applyEdit(batch, job, 'notes', kept, pushed);
  if (kept.reopenCount) edited.inReport = true;
  const changes = changedValues(kept, edited);
  const isTextChanged = 'text' in changes || 'editId' in changes;
  const isRefused = isTextChanged && !(await mayChangeText(batch, kept, edited));
  const record = isRefused ? withKeptText(kept, edited, pushed) : edited;
  // Written even if nothing changed, because a phone waits for the pull to bring its row back.
  await batch.sql.run(
    'UPDATE notes SET record = $2, search_text = $3 WHERE id = $1',
    kept.id,
    record,
    foldForSearch(record.text),
  );
  if (isRefused) throw new Problem('notChanged');
  if (isTextChanged) batch.jobsWithNewNotes.add(kept.jobId);
};
