// An edge-to-edge window keeps its size under the keyboard, so these views make the room themselves.
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
