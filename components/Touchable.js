import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../data/theme';

/** The base of every control: large enough for a thumb, and visibly pressed. */
const Touchable = ({ label, style, pressedStyle = styles.pressed, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
});

export default Touchable;
