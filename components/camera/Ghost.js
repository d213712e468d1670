import { StyleSheet, View } from 'react-native';
import { useSidewaysAngle } from '../../device/Viewfinder';
import PhotoWithRings from '../photo/PhotoWithRings';

const OPACITY = 0.35;

const turned = (angle, { width, height }) => ({
  width: height,
  height: width,
  left: (width - height) / 2,
  top: (height - width) / 2,
  transform: [{ rotate: angle }],
});

/** A before photo laid faintly over a viewfinder of this `size`, with its rings at full strength. */
const Ghost = ({ photo, size }) => {
  const angle = useSidewaysAngle(photo.width > photo.height);
  return (
    <View testID="ghost" style={[styles.ghost, angle ? turned(angle, size) : size]}>
      <PhotoWithRings
        photo={photo}
        uri={photo.uris?.print ?? photo.cameraUri}
        fit="contain"
        hasBadge={false}
        pictureOpacity={OPACITY}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({ ghost: { position: 'absolute', pointerEvents: 'none' } });

export default Ghost;
