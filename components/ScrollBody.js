import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-aware-scroll-view';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../data/theme';

/** A screen's scrolling content, which keeps the field being typed in above the keyboard. */
const ScrollBody = ({ style, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      enableOnAndroid
      enableResetScrollToCoords={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([
        styles.body,
        { paddingBottom: bottom + space.section },
        style,
      ])}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  body: { padding: space.gutter, gap: space.gutter },
});

export default ScrollBody;
