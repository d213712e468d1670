import { StyleSheet, Text, View } from 'react-native';
import { radius, space, tones, type } from '../data/theme';
import Button from './Button';
import Icon from './Icon';

/** A message in the flow of a screen; nothing when there is no text. `action` is a Button's props. */
const Notice = ({ text, tone = tones.danger, icon = 'alert-circle', action, style }) =>
  text ? (
    <View style={[styles.notice, { backgroundColor: tone.tint }, style]}>
      <View role={tone === tones.danger ? 'alert' : 'status'} aria-live="polite" style={styles.row}>
        <Icon name={icon} color={tone.text} />
        <Text style={[styles.text, { color: tone.text }]}>{text}</Text>
      </View>
      {action && <Button kind="outline" {...action} />}
    </View>
  ) : null;

const styles = StyleSheet.create({
  notice: { gap: space.small, padding: space.gap, borderRadius: radius.control },
  row: { flexDirection: 'row', gap: space.small },
  text: { ...type.label, flex: 1, fontWeight: '500' },
});

export default Notice;
