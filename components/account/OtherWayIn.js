import { StyleSheet, Text, View } from 'react-native';
import { colors, type } from '../../data/theme';
import Button from '../Button';

/** A question with its answer as a button, like "New here? Sign up". */
const OtherWayIn = ({ question, ...button }) => (
  <View style={styles.row}>
    <Text style={styles.question}>{question}</Text>
    <Button kind="plain" {...button} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  question: { ...type.body, color: colors.textOnWell },
});

export default OtherWayIn;
