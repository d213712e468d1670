import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radius, space } from '../data/theme';
import Touchable from './Touchable';

const Card = ({ style, ...props }) => {
  const Box = props.onPress ? Touchable : View;
  return <Box style={[styles.card, style]} {...props} />;
};

const styles = StyleSheet.create({
  card: {
    ...cardShadow,
    gap: space.small,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});

export default Card;
