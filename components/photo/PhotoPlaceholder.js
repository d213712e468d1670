import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, tones } from '../../data/theme';
import Icon from '../Icon';
import { isPictureLost } from './photoWords';

const MARKS = {
  captured: <ActivityIndicator aria-hidden color={colors.primary} />,
  failed: <Icon name="warning" size={28} color={tones.danger.strong} />,
  lost: <Icon name="trash-outline" size={28} />,
  remote: <Icon name="cloud-download-outline" size={28} />,
};

/** Stands where a photo will be once it is processed or fetched. */
const PhotoPlaceholder = ({ photo }) => {
  const { t } = useTranslation();
  const fileState = isPictureLost(photo) ? 'lost' : photo.fileState;
  const state = photo.failure ? 'failed' : fileState;
  return (
    <View accessible role="img" aria-label={t(`photo.state.${state}`)} style={styles.placeholder}>
      {MARKS[state]}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

export default PhotoPlaceholder;
