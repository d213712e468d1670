import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../data/theme';

/** The white bar at the foot of a screen. Its content stays above the home bar. */
const Footer = (props) => {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + space.gap }]} {...props} />;
};

const styles = StyleSheet.create({
  footer: {
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default Footer;
