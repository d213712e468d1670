import { StyleSheet, Text, View } from 'react-native';
import { space, type } from '../data/theme';

const Section = ({ title, hint, aside, children, style }) => (
  <View style={[styles.section, style]}>
    <View>
      <View style={styles.heading}>
        <Text role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside}
      </View>
      {hint ? <Text style={type.hint}>{hint}</Text> : null}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: space.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  title: { ...type.title, flex: 1 },
});

export default Section;
