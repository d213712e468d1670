import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { colors, space, tones, type } from '../../data/theme';
import { shortIdOf } from '../../rules/reports';
import { formatMoment } from '../../utils/time';
import Card from '../Card';
import IconButton from '../IconButton';
import Pill from '../Pill';
import Touchable from '../Touchable';
import { describeReport } from './reportWords';

const ReportRow = ({ report, isFetching, onOpen, onShare }) => {
  const { t } = useTranslation();
  const { version } = report;
  const shortId = t('pdf.shortId', { id: shortIdOf(report) }).replace(' ', '\u00a0');
  return (
    <Card style={styles.card}>
      <Touchable onPress={onOpen} style={styles.words}>
        <View style={styles.heading}>
          <Text style={type.strong}>{t('reports.version', { version })}</Text>
          {report.draft && <Pill tone={tones.waiting} text={t('reports.draft')} />}
          {report.outOfDate && <Pill text={t('reports.outOfDate')} />}
        </View>
        <Text style={type.hint}>
          {formatMoment(report.generatedAt)} · {shortId}
        </Text>
        <Text style={type.hint}>{describeReport(report)}</Text>
      </Touchable>
      {isFetching && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
      <IconButton
        icon="share-outline"
        color={colors.primary}
        label={t('reports.shareVersion', { version })}
        onPress={onShare}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
});

export default ReportRow;
