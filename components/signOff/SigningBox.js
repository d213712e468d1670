import { useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, Platform, StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import { inkOnPad } from '../../rules/signOff';
import SignaturePad from './SignaturePad';

const SHARE_OF_SCREEN = 0.25;
// Android takes a stroke that starts this near an edge of the screen for its Back gesture.
const BACK_GESTURE_WIDTH = 40;

/** The pad in its frame. It keeps the height that it starts with, since a resize would cut the ink. */
const SigningBox = ({ ref, signerName, ...padEvents }) => {
  const { t } = useTranslation();
  const [height] = useState(() => Math.round(Dimensions.get('window').height * SHARE_OF_SCREEN));
  const pad = useRef(null);
  const width = useRef(Dimensions.get('window').width);

  useImperativeHandle(ref, () => ({
    clear: () => pad.current.clear(),
    read: async () => {
      const { strokes, pngBase64 } = await pad.current.read();
      return { strokes: inkOnPad(strokes, { width: width.current, height }), pngBase64 };
    },
  }));

  // A screen that is covered measures 0 in a browser.
  const measure = ({ nativeEvent }) => {
    width.current = nativeEvent.layout.width || width.current;
  };

  return (
    <View
      role="img"
      aria-label={t('signOff.pad')}
      onLayout={measure}
      style={[styles.box, { height }]}
    >
      <SignaturePad ref={pad} {...padEvents} />
      <View style={styles.line}>
        <Text numberOfLines={1} maxFontSizeMultiplier={1.3} style={type.hint}>
          {t('signOff.padHint', { name: signerName })}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    marginHorizontal: Platform.select({ android: BACK_GESTURE_WIDTH - space.gutter }),
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    bottom: space.small,
    alignItems: 'center',
    paddingTop: space.tight,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    pointerEvents: 'none',
  },
});

export default SigningBox;
