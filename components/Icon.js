import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../data/theme';

// An icon is a glyph, which a screen reader would otherwise read out as part of the control's name.
const Icon = ({ size = 20, color = colors.textSecondary, ...props }) => (
  <Ionicons size={size} color={color} aria-hidden {...props} />
);

export default Icon;
