import { StyleSheet, View } from 'react-native';
import { colors, radius as corner, tones } from '../../data/theme';

/** A ring at `x`, `y` with this `radius`, all in points. Its white edges show it on red paint too. */
const Ring = ({ x, y, radius, line = 3, isSelected }) => {
  const edge = line / 3;
  const circle = (outer, borderWidth) => ({
    left: x - outer,
    top: y - outer,
    width: 2 * outer,
    height: 2 * outer,
    borderWidth,
  });
  return (
    <>
      <View style={[styles.circle, styles.edges, circle(radius + line + edge, line + 2 * edge)]} />
      <View testID="ring" style={[styles.circle, circle(radius + line, line)]} />
      {isSelected && <View style={[styles.circle, styles.edges, circle(radius + 12, 2)]} />}
    </>
  );
};

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    // Unless a border is solid and its view clips, iOS paints it into a bitmap as large as the view.
    overflow: 'hidden',
    borderRadius: corner.round * 10,
    borderColor: tones.danger.strong,
    pointerEvents: 'none',
  },
  edges: { borderColor: colors.onCamera },
});

export default Ring;
