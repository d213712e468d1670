import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** A browser keeps the other tabs in the page, where the keyboard could otherwise reach them. */
const TabScene = ({ children }) => (
  <View inert={!useIsFocused()} style={styles.scene}>
    {children}
  </View>
);

const styles = StyleSheet.create({ scene: { flex: 1 } });

export default TabScene;
