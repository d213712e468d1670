// A browser keeps the field in use above the keyboard by itself.
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

export const KeyboardProvider = ({ children }) => children;
