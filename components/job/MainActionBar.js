import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Button from '../Button';
import IconButton from '../IconButton';

const ARMING_MS = 600;

/**
 * The main button, and the way to all other actions. A step with a `warning` cannot be undone, so
 * at first it ignores an impatient tap meant for the button that stood there before it.
 */
const MainActionBar = ({ action, warning, onMore }) => {
  const { t } = useTranslation();
  const [isArmed, setArmed] = useState(!warning);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), ARMING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {warning ? <Text style={styles.warning}>{warning}</Text> : null}
      <View style={styles.row}>
        <IconButton
          icon="ellipsis-horizontal"
          color={colors.primary}
          label={t('jobDetail.more')}
          onPress={onMore}
          style={styles.more}
        />
        <Button {...action} disabled={!isArmed} style={styles.main} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  warning: { ...type.small, textAlign: 'center' },
  row: { flexDirection: 'row', gap: space.small },
  more: { width: 52, borderRadius: radius.control, backgroundColor: colors.primaryTint },
  main: { flex: 1 },
});

export default MainActionBar;
