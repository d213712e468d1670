import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, type } from '../../data/theme';
import Button from '../Button';
import Card from '../Card';

const BuildProgress = ({ progress: { stage, fraction }, onCancel }) => {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const words = t(`reports.stage.${stage}`);
  return (
    <Card style={styles.card}>
      <Text style={type.title}>{t('reports.building')}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={words}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text style={type.hint}>{words}</Text>
      <Button kind="soft" title={t('common.cancel')} onPress={onCancel} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.gap },
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  bar: { height: '100%', backgroundColor: colors.primary },
});

export default BuildProgress;
