import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../data/theme';
import Chip from '../Chip';

const ICONS_FROM_WIDTH = 380;

const MatchingStrip = ({ onSkip, onChoose, onTurnOff }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const chip = (icon) => ({
    isDark: true,
    icon: width / fontScale >= ICONS_FROM_WIDTH && icon,
    style: styles.chip,
  });
  return (
    <View style={styles.strip}>
      <Chip
        {...chip('play-skip-forward')}
        text={t('camera.matching.skip')}
        isRepeatable
        onPress={onSkip}
      />
      <Chip {...chip('images-outline')} text={t('camera.matching.choose')} onPress={onChoose} />
      <Chip {...chip('eye-off-outline')} text={t('camera.matching.turnOff')} onPress={onTurnOff} />
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: space.small,
    paddingHorizontal: space.small,
    paddingTop: space.small,
  },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.small },
});

export default MatchingStrip;
