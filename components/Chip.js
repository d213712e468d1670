import { StyleSheet, Text } from 'react-native';
import { colors, space, TOUCH_SIZE, type } from '../data/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const LOOKS = {
  light: {
    idle: { backgroundColor: colors.card, borderColor: colors.border, color: colors.text },
    chosen: {
      backgroundColor: colors.primary,
      borderColor: colors.primary,
      color: colors.onPrimary,
    },
  },
  dark: {
    idle: {
      backgroundColor: colors.cameraControl,
      borderColor: colors.cameraControl,
      color: colors.onCamera,
    },
    chosen: { backgroundColor: colors.card, borderColor: colors.card, color: colors.text },
  },
};

// Beside the viewfinder there is room for one line only. Elsewhere a chip grows with its text.
const ON_CAMERA = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** With `isChosen` it is one of a set of choices; without, a small button. */
const Chip = ({ text, label = text, icon, isChosen, isDark, style, ...props }) => {
  const { color, ...box } = LOOKS[isDark ? 'dark' : 'light'][isChosen ? 'chosen' : 'idle'];
  const shownIcon = isChosen ? 'checkmark' : icon;
  const choice = isChosen === undefined ? {} : { role: 'radio', 'aria-checked': isChosen };
  return (
    <Touchable label={label} style={[styles.chip, box, style]} {...choice} {...props}>
      {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
      <Text {...(isDark && ON_CAMERA)} style={[styles.text, { color }]}>
        {text}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: 240,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    borderWidth: 1,
    borderRadius: TOUCH_SIZE / 2,
  },
  text: { ...type.label, flexShrink: 1 },
});

export default Chip;
