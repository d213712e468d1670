import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;
const SIZE = 64;

let show = null;

/** Covers the spot of a press for a moment. */
export const shieldTap = ({ pageX, pageY } = {}) => {
  if (pageX && pageY) show?.({ left: pageX - SIZE / 2, top: pageY - SIZE / 2 });
};

/** Takes the second half of a double tap, which would land on whatever the first half opened. */
const TapShield = () => {
  const [place, setPlace] = useState(null);

  useEffect(() => {
    show = setPlace;
    const timer = place && setTimeout(() => setPlace(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [place]);

  return place && <View testID="tap shield" collapsable={false} style={[styles.shield, place]} />;
};

const styles = StyleSheet.create({
  // On Android a gesture passes through a view that has no background, and 'transparent' is none.
  shield: { position: 'absolute', width: SIZE, height: SIZE, backgroundColor: '#FFFFFF00' },
});

export default TapShield;
