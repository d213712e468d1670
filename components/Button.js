import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { colors, radius, space, tones, type } from '../data/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const KINDS = {
  main: {
    color: colors.onPrimary,
    box: { backgroundColor: colors.primary },
    pressed: { backgroundColor: colors.primaryPressed, opacity: 0.85 },
    disabled: { backgroundColor: colors.primaryDisabled },
  },
  soft: { color: tones.primary.text, box: { backgroundColor: colors.primaryTint } },
  outline: {
    color: tones.primary.text,
    box: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primaryDisabled },
  },
  add: {
    color: colors.primary,
    box: {
      backgroundColor: colors.card,
      borderWidth: 2,
      borderStyle: 'dashed',
      borderColor: colors.primary,
    },
  },
  plain: { color: colors.primary },
  danger: { color: tones.danger.text, box: { backgroundColor: tones.danger.tint } },
};

const Button = ({ title, label = title, icon, kind = 'main', busy, disabled, style, ...props }) => {
  const { color, box, pressed, disabled: disabledBox = styles.faded } = KINDS[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, box, disabled && disabledBox, style]}
      pressedStyle={pressed}
      {...props}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={color} />}
      <Text maxFontSizeMultiplier={2} style={[styles.title, { color }]}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    minHeight: 52,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
  },
  title: { ...type.strong, flexShrink: 1, textAlign: 'center' },
  faded: { opacity: 0.5 },
});

export default Button;
