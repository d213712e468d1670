import { StyleSheet, Text, View } from 'react-native';
import { radius, space, tones, type } from '../data/theme';
import Icon from './Icon';

const Pill = ({ text, icon, tone = tones.neutral, style }) => (
  <View style={[styles.pill, { backgroundColor: tone.tint }, style]}>
    {icon && <Icon name={icon} size={14} color={tone.text} />}
    <Text style={[styles.text, { color: tone.text }]}>{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.tight,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: radius.card,
  },
  text: { ...type.small, fontWeight: '600' },
});

export default Pill;
