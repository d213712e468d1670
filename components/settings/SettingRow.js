import { StyleSheet, Text, View } from 'react-native';
import { colors, space, type } from '../../data/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A setting and its value, which a tap changes. `children` stand before the arrow. */
const SettingRow = ({ icon, title, value, onPress, children }) => (
  <Touchable onPress={onPress} style={styles.row}>
    <Icon name={icon} size={22} color={colors.primary} />
    <View style={styles.words}>
      <Text style={type.strong}>{title}</Text>
      {value ? (
        <Text numberOfLines={2} style={type.hint}>
          {value}
        </Text>
      ) : null}
    </View>
    {children}
    <Icon name="chevron-forward" color={colors.iconIdle} />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
});

export default SettingRow;
