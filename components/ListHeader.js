import { StyleSheet, View } from 'react-native';
import { space } from '../data/theme';

/** Filters and notices above a list's first card. They scroll away with it. */
const ListHeader = ({ children }) => <View style={styles.header}>{children}</View>;

const styles = StyleSheet.create({ header: { gap: space.small, paddingBottom: space.gap } });

export default ListHeader;
