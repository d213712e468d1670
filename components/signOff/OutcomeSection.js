import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import { changesSince } from '../../rules/signOff';
import { formatMoment } from '../../utils/time';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Pill from '../Pill';
import Section from '../Section';
import StoredImage from '../StoredImage';

const PILLS = {
  pending: { tone: tones.waiting, icon: 'time-outline' },
  signed: { tone: tones.done, icon: 'checkmark-circle' },
  refused: { tone: tones.danger, icon: 'close-circle' },
};

/** The acknowledgement and how it was answered. `children` are the section's buttons. */
const OutcomeSection = ({ view: { job, photos, outcome }, onEditAcknowledgement, children }) => {
  const { t } = useTranslation();
  const state = outcome?.type ?? 'pending';
  const changeCount = outcome?.snapshot ? changesSince(outcome.snapshot, job, photos).length : 0;
  const signer = { name: outcome?.signerName };
  return (
    <Section
      title={t('signOff.section')}
      aside={<Pill text={t(`signOff.${state}`)} {...PILLS[state]} />}
    >
      <Card>
        <View style={styles.acknowledgement}>
          <Text style={styles.words}>{outcome?.snapshot?.ackText ?? job.ackText}</Text>
          {onEditAcknowledgement && (
            <IconButton
              icon="create-outline"
              color={colors.primary}
              label={t('signOff.editAcknowledgement')}
              onPress={onEditAcknowledgement}
            />
          )}
        </View>
        {outcome?.signatureUri && (
          <StoredImage
            uri={outcome.signatureUri}
            label={t('signOff.signatureOf', signer)}
            fit="contain"
            style={styles.signature}
          />
        )}
        {outcome?.refusalReason && <Text style={styles.reason}>{outcome.refusalReason}</Text>}
        {outcome && (
          <View>
            <Text style={type.label}>{t(`signOff.${state}By`, signer)}</Text>
            <Text style={type.hint}>{formatMoment(outcome.recordedAt)}</Text>
          </View>
        )}
      </Card>
      <Notice
        tone={tones.waiting}
        icon="information-circle"
        text={changeCount > 0 && t('signOff.changedSince', { count: changeCount })}
      />
      {children}
    </Section>
  );
};

const styles = StyleSheet.create({
  acknowledgement: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { ...type.hint, flex: 1, color: colors.text },
  signature: {
    height: 112,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
  },
  reason: {
    ...type.body,
    padding: space.gap,
    borderRadius: radius.thumbnail,
    color: tones.danger.text,
    backgroundColor: tones.danger.tint,
  },
});

export default OutcomeSection;
