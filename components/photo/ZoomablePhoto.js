import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { space } from '../../data/theme';
import { ringOn } from '../../rules/damage';
import StoredImage from '../StoredImage';
import { createZoom, placeInView, UNZOOMED } from './createZoom';
import DamageBadge from './DamageBadge';
import PhotoPlaceholder from './PhotoPlaceholder';
import Ring from './Ring';
import { usePictureSize } from './usePictureSize';
import ZoomButton from './ZoomButton';

/**
 * Pinch or double-tap to zoom. Unzoomed, a swipe calls `onSwipe` with 1 for the next or -1. With
 * `editor`, a tap puts a ring and a drag moves one, and `ref` gets `addRing()`.
 */
const ZoomablePhoto = ({ ref, photo, editor, onSwipe }) => {
  const { t } = useTranslation();
  const [view, setView] = useState(UNZOOMED);
  const [zoom] = useState(() => createZoom(setView));
  const [box, setBox] = useState(null);
  const { size, onLoad } = usePictureSize(photo);
  const uri = photo.uris?.original ?? photo.cameraUri ?? photo.thumbnailUri;
  const place = uri && box && size && placeInView(size, box, view);
  const { scale, x, y, held } = view;
  const marks = editor?.marks ?? photo.marks;

  useLayoutEffect(() => {
    zoom.setStage({ box, picture: place && size, editor: place && editor, onSwipe });
  });
  useImperativeHandle(ref, () => ({ addRing: () => place && zoom.addRingInMiddle() }));

  return (
    <View style={styles.window}>
      <GestureDetector gesture={zoom.gesture}>
        <View
          collapsable={false}
          testID="zoomable photo"
          onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
          style={styles.filling}
        >
          <View
            style={[
              styles.moving,
              { transform: [{ translateX: x }, { translateY: y }, { scale }] },
            ]}
          >
            {uri ? (
              <StoredImage
                {...{ uri, onLoad }}
                label={t('photo.name', { number: photo.number })}
                fit="contain"
                // Zooming needs every pixel, but Android cannot draw the camera's own 50 megapixels.
                allowDownscaling={!photo.uris?.original}
                style={styles.filling}
              />
            ) : (
              <PhotoPlaceholder photo={photo} />
            )}
          </View>
        </View>
      </GestureDetector>
      {/* The rings stand outside the transform, so that zooming does not thicken them. */}
      {place &&
        marks.map((mark, index) => (
          <Ring
            key={index}
            {...ringOn(held?.index === index ? { ...mark, ...held.centre } : mark, place)}
            isSelected={index === (held ?? editor)?.index}
          />
        ))}
      {!editor && photo.isDamage && <DamageBadge style={styles.badge} />}
      {editor && place && <ZoomButton isZoomed={scale > 1} onPress={zoom.toggleZoom} />}
    </View>
  );
};

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  filling: { flex: 1 },
  moving: { flex: 1, pointerEvents: 'none' },
  badge: { position: 'absolute', top: space.small, right: space.small },
});

export default ZoomablePhoto;
