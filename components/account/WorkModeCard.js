import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';

const WorkModeCard = ({ icon, title, hint, onPress }) => (
  <Card style={styles.card}>
    <View style={styles.circle}>
      <Icon name={icon} size={28} color={colors.primary} />
    </View>
    <View style={styles.words}>
      <Text style={type.title}>{title}</Text>
      <Text style={type.hint}>{hint}</Text>
    </View>
    {/* Over the words, not around them, so that its name is the title alone. */}
    <Touchable label={title} onPress={onPress} style={styles.cover} pressedStyle={styles.pressed} />
  </Card>
);

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, borderRadius: radius.card },
  pressed: { backgroundColor: colors.primary, opacity: 0.12 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.card,
    paddingVertical: space.gutter,
    borderWidth: 1,
    borderColor: colors.border,
  },
  circle: { padding: space.card, borderRadius: radius.round, backgroundColor: colors.primaryTint },
  words: { flex: 1, gap: space.tight },
});

export default WorkModeCard;
