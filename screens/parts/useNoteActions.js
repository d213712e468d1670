import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/dialog/DialogProvider';
import { addNote, deleteNote, editNote, setNoteInReport } from '../../hooks/jobs';
import { isOwnWords } from '../../rules/completion';
import { noteDraft } from '../../rules/forms';
import { LIMITS } from '../../rules/limits';

/** `add()` asks for a new note, and `handlersFor(note)` gives what a NoteCard may offer. */
export const useNoteActions = ({ job, reports, isOwn }) => {
  const { t } = useTranslation();
  const dialog = useDialog();

  const write = (draft, prompt) =>
    dialog.prompt({
      name: 'text',
      label: t('jobDetail.note'),
      limit: LIMITS.note,
      multiline: true,
      draft,
      ...prompt,
    });

  const add = () =>
    write(
      { name: 'newNote', jobId: job.id },
      {
        title: t('jobDetail.addNote'),
        message: t('jobDetail.notesHint'),
        save: (values) => addNote(job.id, values),
      },
    );

  const edit = (note) =>
    write(noteDraft(note), {
      title: t('jobDetail.editNote'),
      value: note.text,
      save: (values) => editNote(note.id, values),
    });

  const remove = async (note) => {
    const isSure = await dialog.confirm({
      title: t('jobDetail.deleteNoteTitle'),
      message: [
        t('jobDetail.deleteNoteMessage'),
        ...(reports.length > 0 ? [t('jobDetail.reportsKeepNote')] : []),
      ],
      yes: t('common.delete'),
      isDanger: true,
    });
    if (isSure) await dialog.attempt(() => deleteNote(note.id));
  };

  const handlersFor = (note) => {
    if (!isOwn || note.reopenCount) return {};
    const onInReport = (isOn) => dialog.attempt(() => setNoteInReport(note.id, isOn));
    if (job.status !== 'open' || !isOwnWords(note)) return { onInReport };
    return { onInReport, onEdit: () => edit(note), onDelete: () => remove(note) };
  };

  return { add, handlersFor };
};
