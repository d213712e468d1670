import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { space, tones, type } from '../../data/theme';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Notice from '../Notice';
import Pill from '../Pill';
import { describeReport } from './reportWords';

const SavedReport = ({ report, isFetching, onOpen, onShare }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.heading}>
        <Icon name="checkmark-circle" size={44} color={tones.done.strong} />
        <View style={styles.words}>
          <Text style={type.title}>{t('reports.saved', { version: report.version })}</Text>
          <Text style={type.hint}>{describeReport(report)}</Text>
          {report.draft && <Pill tone={tones.waiting} text={t('reports.draft')} />}
        </View>
      </View>
      <Notice
        tone={tones.waiting}
        icon="information-circle"
        text={
          report.outOfDate ? t('reports.outOfDateHint') : report.draft && t('jobDetail.draftHint')
        }
      />
      <Button
        kind={report.outOfDate ? 'soft' : 'main'}
        icon="document-text-outline"
        title={t('reports.open')}
        busy={isFetching}
        onPress={onOpen}
      />
      <Button kind="soft" icon="share-outline" title={t('common.share')} onPress={onShare} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  words: { flex: 1 },
});

export default SavedReport;
