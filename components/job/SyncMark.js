import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, tones, type } from '../../data/theme';
import Icon from '../Icon';

const LOOKS = {
  pending: { icon: 'cloud-upload-outline', color: tones.waiting.text },
  synced: { icon: 'cloud-done-outline', color: tones.done.text },
  error: { icon: 'alert-circle', color: tones.danger.text },
};

const SyncMark = ({ state }) => {
  const { t } = useTranslation();
  const { icon, color } = LOOKS[state];
  return (
    <View style={styles.mark}>
      <Icon name={icon} size={18} color={color} />
      <Text style={[type.small, { color }]}>{t(`common.syncState.${state}`)}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
});

export default SyncMark;
