import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import NoteCard from '../../components/job/NoteCard';
import Section from '../../components/Section';
import { useNoteActions } from './useNoteActions';

const JobNotes = ({ view, hint }) => {
  const { t } = useTranslation();
  const { add, handlersFor } = useNoteActions(view);
  const { notes, isOwn } = view;
  return (
    <Section
      title={t('jobDetail.notes')}
      hint={notes.length === 0 ? !isOwn && t('jobDetail.noNotes') : hint}
    >
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} {...handlersFor(note)} />
      ))}
      {isOwn && (
        <Button
          kind="outline"
          icon="chatbox-outline"
          title={t('jobDetail.addNote')}
          onPress={add}
        />
      )}
    </Section>
  );
};

export default JobNotes;
