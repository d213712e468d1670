import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../components/Button';
import { useAction } from '../../components/form/useAction';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import ScrollBody from '../../components/ScrollBody';
import { describeError } from '../../data/i18n';
import { colors, radius, space, tones, type } from '../../data/theme';
import { completeJob } from '../../hooks/jobs';

// Accept stood here, with large text too. Nothing can be scrolled into its place.
const CLEAR_OF_ACCEPT = 96;

// Larger words would push Done out of sight on a small phone.
const centred = (style) => ({ style: [style, styles.centred], maxFontSizeMultiplier: 1.3 });

/** What the customer sees after Accept. `canComplete` offers the worker the next step. */
const ThankYou = ({ job, signedBy, canComplete, onDone }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const completion = useAction(async () => {
    await completeJob(job.id);
    onDone();
  });

  return (
    <View style={[styles.page, { paddingBottom: bottom + CLEAR_OF_ACCEPT }]}>
      <ScrollBody style={styles.body}>
        <View role="status" aria-live="polite" style={styles.thanks}>
          <View style={styles.tick}>
            <Icon name="checkmark" size={40} color={tones.done.text} />
          </View>
          <Text role="heading" {...centred(type.pageTitle)}>
            {t('signOff.thanks')}
          </Text>
          <Text {...centred(type.body)}>{t('signOff.handBack')}</Text>
          <Text {...centred(type.hint)}>{signedBy}</Text>
        </View>
        <View style={styles.actions}>
          <Notice text={completion.error && describeError(completion.error)} />
          {canComplete && (
            <>
              <Text {...centred(type.small)}>{t('jobDetail.completeHint')}</Text>
              <Button
                icon="checkmark-circle-outline"
                title={t('jobDetail.complete')}
                busy={completion.isBusy}
                onPress={completion.run}
              />
            </>
          )}
          <Button
            kind={canComplete ? 'outline' : 'main'}
            title={t('common.done')}
            disabled={completion.isBusy}
            onPress={onDone}
          />
        </View>
      </ScrollBody>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  body: { flexGrow: 1, justifyContent: 'center', paddingBottom: 0 },
  thanks: { alignItems: 'center', gap: space.small },
  tick: { padding: space.card, borderRadius: radius.round, backgroundColor: tones.done.tint },
  centred: { textAlign: 'center' },
  actions: {
    gap: space.small,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});

export default ThankYou;
