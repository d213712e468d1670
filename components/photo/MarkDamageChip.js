import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, tones } from '../../data/theme';
import Chip from '../Chip';

/** Lies over a picture. It is red while its photo is flagged but has no ring to say where. */
const MarkDamageChip = ({ photo, onPress, style }) => {
  const { t } = useTranslation();
  const lacksRing = photo.isDamage && photo.marks.length === 0;
  return (
    <Chip
      isDark
      icon="ellipse-outline"
      text={t('photo.marking.start')}
      onPress={onPress}
      style={[styles.chip, lacksRing && styles.urging, style]}
    />
  );
};

const styles = StyleSheet.create({
  chip: { backgroundColor: colors.cameraLabel, borderColor: colors.iconIdle },
  urging: { backgroundColor: tones.danger.text, borderColor: colors.onCamera },
});

export default MarkDamageChip;
