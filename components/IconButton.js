import { StyleSheet } from 'react-native';
import { colors } from '../data/theme';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color = colors.text, size = 24, style, ...props }) => (
  <Touchable style={[styles.button, props.disabled && styles.faded, style]} {...props}>
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.3 },
});

export default IconButton;
