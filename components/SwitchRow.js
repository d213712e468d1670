import { StyleSheet, Switch, Text, View } from 'react-native';
import { colors, space, type } from '../data/theme';
import Touchable from './Touchable';

const TRACK = { false: colors.textSecondary, true: colors.primary };

/** A switch whose label is part of its target, since the system's own is too small for a thumb. */
const SwitchRow = ({ label, value, onChange }) => (
  <Touchable
    role="switch"
    label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <View aria-hidden inert style={styles.picture}>
      <Switch
        value={value}
        trackColor={TRACK}
        thumbColor={colors.card}
        activeThumbColor={colors.card}
      />
    </View>
    <Text style={styles.label}>{label}</Text>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.small },
  picture: { pointerEvents: 'none' },
  label: { ...type.label, flexShrink: 1 },
});

export default SwitchRow;
