import { StyleSheet, Text, View } from 'react-native';
import { colors, phaseTones, radius, space, type } from '../../data/theme';
import PhotoPlaceholder from './PhotoPlaceholder';
import PhotoWithRings from './PhotoWithRings';

/** A square of the small copy, with the photo's number. */
const PhotoThumbnail = ({ photo, uri = photo.thumbnailUri, children }) => {
  const tone = phaseTones[photo.phase];
  return (
    <View style={styles.square}>
      {!uri && <PhotoPlaceholder photo={photo} />}
      <PhotoWithRings photo={photo} uri={uri ?? null} style={StyleSheet.absoluteFill}>
        <Text
          maxFontSizeMultiplier={1.3}
          style={[styles.number, { color: tone.text, backgroundColor: tone.tint }]}
        >
          {photo.number}
        </Text>
        {children}
      </PhotoWithRings>
    </View>
  );
};

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: colors.border,
  },
  number: {
    ...type.small,
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: space.small,
    paddingVertical: 2,
    borderBottomRightRadius: radius.thumbnail,
    fontWeight: '700',
  },
});

export default PhotoThumbnail;
