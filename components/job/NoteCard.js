import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, tones, type } from '../../data/theme';
import { formatMomentWithOffset } from '../../utils/time';
import Card from '../Card';
import IconButton from '../IconButton';
import IconLine from '../IconLine';
import SwitchRow from '../SwitchRow';

/** Each handler is given only if the user may do that with the note. */
const NoteCard = ({ note, onInReport, onEdit, onDelete }) => {
  const { t } = useTranslation();
  return (
    <Card>
      <Text selectable style={type.body}>
        {note.text}
      </Text>
      <Text style={type.small}>{formatMomentWithOffset(note.createdAt)}</Text>
      {onInReport ? (
        <View style={styles.controls}>
          <SwitchRow label={t('jobDetail.inReport')} value={note.inReport} onChange={onInReport} />
          {onEdit && (
            <IconButton
              icon="create-outline"
              color={colors.primary}
              label={t('jobDetail.editNote')}
              onPress={onEdit}
            />
          )}
          {onDelete && (
            <IconButton
              icon="trash-outline"
              color={tones.danger.text}
              label={t('jobDetail.deleteNote')}
              onPress={onDelete}
            />
          )}
        </View>
      ) : (
        <IconLine icon="eye-off-outline" text={!note.inReport && t('jobDetail.notInReport')} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    marginBottom: -space.gap,
    paddingTop: space.tight,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default NoteCard;
