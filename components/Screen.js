import { StyleSheet, View } from 'react-native';
import { colors } from '../data/theme';
import Footer from './Footer';
import Header from './Header';

/** A header, the content, and an optional `footer`, which the keyboard does not move. */
const Screen = ({ children, footer, ...header }) => (
  <View style={styles.screen}>
    <Header {...header} />
    <View style={styles.content}>{children}</View>
    {footer && <Footer>{footer}</Footer>}
  </View>
);

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flex: 1 },
});

export default Screen;
