import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../data/theme';
import { shieldTap } from './TapShield';

/**
 * The base of every control: large enough for a thumb, and visibly pressed. A double tap acts
 * once, unless the control `isRepeatable`.
 */
const Touchable = ({
  label,
  onPress,
  isRepeatable,
  style,
  pressedStyle = styles.pressed,
  ...props
}) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={(event) => {
      if (!isRepeatable) shieldTap(event?.nativeEvent);
      onPress?.(event);
    }}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

export default Touchable;
