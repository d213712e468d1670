import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

// In a browser a detached screen has no size, and its long list then forgets its place. So there
// a covered screen stays laid out, and is only hidden.
export const DETACHES_COVERED_SCREENS = Platform.OS !== 'web';

const StackScene = ({ children }) => {
  const isHidden = !useIsFocused() && !DETACHES_COVERED_SCREENS;
  return <View style={[styles.scene, isHidden && styles.hidden]}>{children}</View>;
};

const styles = StyleSheet.create({ scene: { flex: 1 }, hidden: { visibility: 'hidden' } });

export default StackScene;
