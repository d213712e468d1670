import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, type } from '../data/theme';
import { KeyboardAwareScrollView } from '../device/keyboard';

const ERROR_LINES = 2;
const BUTTON_ROOM = 72;

/**
 * A screen's scrolling content. It keeps the line being typed, the field's error and `roomBelow`
 * more above the keyboard. By default that is room for a button that follows the field.
 */
const ScrollBody = ({ roomBelow = BUTTON_ROOM, style, ...props }) => {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const errorRoom = space.section + ERROR_LINES * type.hint.lineHeight * fontScale;
  return (
    <KeyboardAwareScrollView
      bottomOffset={errorRoom + roomBelow}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom: bottom + space.section }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  body: { padding: space.gutter, gap: space.gutter },
});

export default ScrollBody;
