import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../data/theme';
import { placePicture, ringOn } from '../../rules/damage';
import StoredImage from '../StoredImage';
import DamageBadge from './DamageBadge';
import Ring from './Ring';
import { usePictureSize } from './usePictureSize';

const THUMBNAIL_BELOW = 160;
// The word would cover the photo's number on anything narrower.
const WORD_FROM = 112;

/**
 * An arranged photo with its rings and, unless `hasBadge` is false, its Damage badge. `style` gives
 * the size, `fit` is `cover` or `contain`, and `uri` is the copy to show. `children` lie over the
 * picture and under the rings. Other props go to the image.
 */
const PhotoWithRings = ({
  photo,
  uri = photo.thumbnailUri ?? photo.cameraUri,
  fit = 'cover',
  hasBadge = true,
  pictureOpacity,
  style,
  children,
  ...imageProps
}) => {
  const [box, setBox] = useState(null);
  const { size, onLoad } = usePictureSize(photo);
  const place = photo.isDamage && uri && box && size && placePicture(size, box, fit, photo.marks);

  return (
    <View style={[styles.box, style]}>
      <StoredImage
        {...{ uri, fit, onLoad }}
        // iOS would otherwise decode all of the camera's file, and keep it.
        enforceEarlyResizing={uri === photo.cameraUri}
        style={[
          place ? { ...styles.placed, ...place } : StyleSheet.absoluteFill,
          { opacity: pictureOpacity },
        ]}
        {...imageProps}
      />
      {children}
      {photo.isDamage && (
        <View onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)} style={styles.overlay}>
          {place &&
            photo.marks.map((mark, index) => (
              <Ring
                key={index}
                {...ringOn(mark, place)}
                line={box.width < THUMBNAIL_BELOW ? 2 : 3}
              />
            ))}
          {hasBadge && box && (
            <DamageBadge
              isSmall={box.width < WORD_FROM}
              style={[
                styles.badge,
                place && { top: Math.max(0, place.top), right: Math.max(0, place.left) },
              ]}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { overflow: 'hidden' },
  placed: { position: 'absolute' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: 0,
    borderBottomLeftRadius: radius.thumbnail,
  },
});

export default PhotoWithRings;
