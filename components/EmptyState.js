import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../data/theme';
import Button from './Button';
import Icon from './Icon';

/** `action` is a Button's props. */
const EmptyState = ({ icon, title, hint, action }) => (
  <View style={styles.empty}>
    <View style={styles.circle}>
      <Icon name={icon} size={40} color={colors.primary} />
    </View>
    <Text role="heading" aria-level={2} style={[type.title, styles.centred]}>
      {title}
    </Text>
    {hint ? <Text style={[type.hint, styles.centred]}>{hint}</Text> : null}
    {action && <Button style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    gap: space.small,
    paddingVertical: 48,
    paddingHorizontal: space.gutter,
  },
  circle: {
    padding: space.section,
    marginBottom: space.small,
    borderRadius: radius.round,
    backgroundColor: colors.primaryTint,
  },
  centred: { textAlign: 'center' },
  action: { marginTop: space.card, minWidth: 200 },
});

export default EmptyState;
