import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import { space, tones } from '../../data/theme';
import { useIsWorthFreeing } from '../../hooks/storage';
import { useFreeSpace } from './useFreeSpace';

const LowStorageNotice = () => {
  const { t } = useTranslation();
  const action = useFreeSpace();
  const text = useIsWorthFreeing() && t('storage.low');
  return (
    <Notice
      tone={tones.waiting}
      icon="save-outline"
      text={text}
      action={action}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginTop: space.gap },
});

export default LowStorageNotice;
