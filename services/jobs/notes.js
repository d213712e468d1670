import { newId } from '../../device/crypto';
import { isOwnWords } from '../../rules/completion';
import { validate } from '../../rules/fields';
import { noteDraft, noteForm } from '../../rules/forms';
import { LIMITS } from '../../rules/limits';
import { Problem } from '../../rules/problems';
import { localNow } from '../../utils/time';
import { addRecord, editRecord } from '../database/outbox';
import { requireOwnJob } from './guards';
import { indexJobs, indexNote } from './jobIndex';

export const insertNote = (sql, workspace, jobId, text, fields) =>
  addRecord(sql, 'notes', {
    id: newId(),
    jobId,
    text,
    authorId: workspace.userId,
    createdAt: localNow(),
    ...fields,
  });

/** `input` is `{text, inReport}`. */
export const addNote = (workspace, jobId, input) =>
  workspace.db.write(async (sql) => {
    const { text } = validate(noteForm, input);
    await requireOwnJob(sql, workspace, jobId);
    const { count } = await sql.first('SELECT count(*) AS count FROM notes WHERE jobId = ?', jobId);
    if (count >= LIMITS.notesPerJob)
      throw new Problem('tooManyNotes', { limit: LIMITS.notesPerJob });
    await insertNote(sql, workspace, jobId, text, { inReport: input.inReport !== false });
    await indexNote(sql, jobId, text);
  });

const requireNote = async (sql, workspace, noteId) => {
  const note = await sql.find('notes', noteId);
  if (!note?.text) throw new Problem('noteNotFound');
  return { note, job: await requireOwnJob(sql, workspace, note.jobId) };
};

/** Works on a completed job too. */
export const setNoteInReport = (workspace, noteId, inReport) =>
  workspace.db.write(async (sql) => {
    const { note } = await requireNote(sql, workspace, noteId);
    if (note.reopenCount) throw new Problem('noteFixed');
    await editRecord(sql, 'notes', note, { inReport });
  });

const replaceText = async (workspace, noteId, text) => {
  const jobId = await workspace.db.write(async (sql) => {
    const { note, job } = await requireNote(sql, workspace, noteId);
    if (!isOwnWords(note)) throw new Problem('noteFixed');
    if (job.status !== 'open') throw new Problem('notesLocked');
    if (text !== note.text) await editRecord(sql, 'notes', note, { text, editId: newId() });
    await indexJobs(sql, workspace, [job.id]);
    return job.id;
  });
  await workspace.drafts.write(noteDraft({ id: noteId, jobId }), {});
  await workspace.db.eraseOldPages();
};

export const editNote = async (workspace, noteId, input) =>
  replaceText(workspace, noteId, validate(noteForm, input).text);

export const deleteNote = (workspace, noteId) => replaceText(workspace, noteId, '');
