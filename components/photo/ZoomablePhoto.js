import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import StoredImage from '../StoredImage';
import { createZoom } from './createZoom';
import PhotoPlaceholder from './PhotoPlaceholder';

/** Pinch or double-tap to zoom. Unzoomed, a swipe calls `onSwipe` with 1 for the next or -1. */
const ZoomablePhoto = ({ photo, onSwipe }) => {
  const { t } = useTranslation();
  const [zoom] = useState(createZoom);
  const uri = photo.uris?.original ?? photo.cameraUri;
  useEffect(() => zoom.setOnSwipe(onSwipe), [zoom, onSwipe]);
  return (
    <GestureDetector gesture={zoom.gesture}>
      <View collapsable={false} onLayout={zoom.measure} style={styles.window}>
        <Animated.View style={[styles.moving, { transform: zoom.transform }]}>
          {uri ? (
            <StoredImage
              uri={uri}
              label={t('photo.name', { number: photo.number })}
              fit="contain"
              // Zooming needs every pixel, but Android cannot draw the camera's own 50 megapixels.
              allowDownscaling={!photo.uris?.original}
              style={styles.picture}
            />
          ) : (
            <PhotoPlaceholder photo={photo} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  moving: { flex: 1, pointerEvents: 'none' },
  picture: { flex: 1 },
});

export default ZoomablePhoto;
