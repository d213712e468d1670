import { StyleSheet, View } from 'react-native';
import { space } from '../data/theme';
import Chip from './Chip';

/** One choice among `options`, each `{value, text}`. */
const ChipGroup = ({ label, options, value, onChange }) => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {options.map((option) => (
      <Chip
        key={option.value}
        text={option.text}
        isChosen={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.chip}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  chip: { maxWidth: '100%' },
});

export default ChipGroup;
