import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { colors, radius, tones, type } from '../../data/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

const DamageToggle = ({ isOn, onChange, isDark }) => {
  const { t } = useTranslation();
  const color = isOn || isDark ? colors.onCamera : colors.text;
  return (
    <Touchable
      label={t('photo.damage')}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isDark && styles.dark, isOn && styles.on]}
    >
      <Icon name={isOn ? 'warning' : 'warning-outline'} size={isDark ? 24 : 20} color={color} />
      <Text allowFontScaling={false} style={[styles.word, { color }]}>
        {t('photo.damage')}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  dark: { height: 56, backgroundColor: colors.cameraControl },
  on: { backgroundColor: tones.danger.text, borderColor: colors.onCamera },
  word: { ...type.small, fontWeight: '700' },
});

export default DamageToggle;
