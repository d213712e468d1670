import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radius, TOUCH_SIZE } from '../data/theme';

const FONT_SIZE = 15;
const MOST_FONT_SCALE = 1.2;

/** One choice among `options`, each `{value, text}`. */
const Segmented = ({
  options,
  value,
  onChange,
  isDark,
  tint = colors.primary,
  onTint = colors.onPrimary,
  style,
}) => {
  const { fontScale } = useWindowDimensions();
  // Android's control scales its words but not its height, and takes no limit. iOS's scales neither.
  const excess = Platform.OS === 'android' ? Math.max(1, fontScale / MOST_FONT_SCALE) : 1;
  const fontSize = FONT_SIZE / excess;
  const texts = options.map((option) => option.text);
  return (
    <SegmentedControl
      values={texts}
      // Android's screen reader says the test id.
      testIDS={texts}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      appearance={isDark ? 'dark' : 'light'}
      backgroundColor={isDark ? colors.cameraControl : colors.well}
      tintColor={tint}
      fontStyle={{ fontSize, fontWeight: '500', color: isDark ? colors.onCamera : colors.text }}
      activeFontStyle={{ fontSize, fontWeight: '700', color: onTint }}
      tabStyle={styles.tab}
      style={[styles.control, style]}
    />
  );
};

const styles = StyleSheet.create({
  control: { height: TOUCH_SIZE, borderRadius: radius.control },
  tab: { height: TOUCH_SIZE },
});

export default Segmented;
