import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../data/theme';
import Chip from '../Chip';

const MatchingStrip = ({ onSkip, onChoose, onTurnOff }) => {
  const { t } = useTranslation();
  const chip = { isDark: true, style: styles.chip };
  return (
    <View style={styles.strip}>
      <Chip
        {...chip}
        icon="play-skip-forward"
        text={t('camera.matching.skip')}
        isRepeatable
        onPress={onSkip}
      />
      <Chip {...chip} icon="images-outline" text={t('camera.matching.choose')} onPress={onChoose} />
      <Chip
        {...chip}
        icon="eye-off-outline"
        text={t('camera.matching.turnOffShort')}
        label={t('camera.matching.turnOff')}
        onPress={onTurnOff}
      />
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
  chip: { flexGrow: 1, flexShrink: 1 },
});

export default MatchingStrip;
