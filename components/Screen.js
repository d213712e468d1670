import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../data/theme';
import Header from './Header';

/** A header, the content, and an optional `footer` that stays above the home bar. */
const Screen = ({ children, footer, ...header }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Header {...header} />
      <View style={styles.content}>{children}</View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottom + space.gap }]}>{footer}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flex: 1 },
  footer: {
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default Screen;
