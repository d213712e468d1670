import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Card from '../Card';
import Icon from '../Icon';

const WorkModeCard = ({ icon, title, hint, onPress }) => (
  <Card label={title} accessibilityHint={hint} onPress={onPress} style={styles.card}>
    <View style={styles.circle}>
      <Icon name={icon} size={28} color={colors.primary} />
    </View>
    <View style={styles.words}>
      <Text style={type.title}>{title}</Text>
      <Text style={type.hint}>{hint}</Text>
    </View>
  </Card>
);

const styles = StyleSheet.create({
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
