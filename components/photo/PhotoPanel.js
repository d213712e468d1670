import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, space, tones, type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconButton from '../IconButton';
import PhaseToggle from './PhaseToggle';

/** A photo's facts, and its controls. `edit` is null when the photo is locked. */
const PhotoPanel = ({ photo, partner, isComparing, onCompare, edit }) => {
  const { t } = useTranslation();
  const facts = [
    !edit && t(`common.phase.${photo.phase}`),
    formatMoment(photo.takenAt, { seconds: true }),
    partner && t('photo.pairedWith', { number: partner.number }),
    photo.isExtra && t('jobDetail.notInCompletedJob'),
  ];
  return (
    <>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text maxFontSizeMultiplier={1.3} style={photo.caption ? type.strong : styles.noCaption}>
            {photo.caption ?? t('photo.noCaption')}
          </Text>
          <Text style={type.hint}>{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        {edit && (
          <IconButton
            icon="create-outline"
            color={colors.primary}
            label={t('photo.editCaption')}
            onPress={edit.caption}
          />
        )}
      </View>
      {edit && (
        <View style={styles.row}>
          <PhaseToggle value={photo.phase} onChange={edit.phase} />
          <IconButton
            icon="trash-outline"
            color={tones.danger.text}
            label={t('photo.delete')}
            onPress={edit.remove}
          />
        </View>
      )}
      <ButtonRow>
        {partner && (
          <Button
            kind="soft"
            title={t(isComparing ? 'photo.single' : 'photo.compare')}
            onPress={() => onCompare(!isComparing)}
          />
        )}
        {edit?.pair && (
          <Button
            kind="soft"
            title={t(partner ? 'photo.changePair' : 'photo.pair')}
            onPress={edit.pair}
          />
        )}
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flex: 1 },
  noCaption: { ...type.body, color: colors.textSecondary },
});

export default PhotoPanel;
