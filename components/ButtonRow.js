import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../data/theme';

/** Buttons side by side, which stack when narrow screens or large text leave no room. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  cell: { flexGrow: 1, maxWidth: '100%' },
});

export default ButtonRow;
