import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../data/theme';
import Icon from './Icon';

/** An icon and a line of text; nothing when there is no text. */
const IconLine = ({ icon, text, ...textProps }) =>
  text ? (
    <View style={styles.row}>
      <Icon name={icon} size={16} style={styles.icon} />
      <Text style={styles.text} {...textProps}>
        {text}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.small },
  icon: { marginTop: 2 },
  text: { ...type.hint, flex: 1 },
});

export default IconLine;
