import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** Calls `onPinch` with the factor by which two fingers have just spread. Taps reach its children. */
const PinchArea = ({ onPinch, ...props }) => {
  const pinch = Gesture.Pinch()
    .withTestId('pinch on camera')
    .runOnJS(true)
    .onChange(({ scaleChange }) => onPinch(scaleChange));
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
};

export default PinchArea;
