import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Button from '../Button';
import Card from '../Card';
import Section from '../Section';

/** `add` is a Button's props, if the user may add a note. */
const NoteList = ({ notes, add }) => {
  const { t } = useTranslation();
  return (
    <Section
      title={t('jobDetail.notes')}
      hint={notes.length === 0 && !add && t('jobDetail.noNotes')}
    >
      {notes.map((note) => (
        <Card key={note.id}>
          <Text selectable style={type.body}>
            {note.text}
          </Text>
          <Text style={type.small}>{formatMoment(note.createdAt)}</Text>
        </Card>
      ))}
      {add && <Button kind="outline" {...add} />}
    </Section>
  );
};

export default NoteList;
