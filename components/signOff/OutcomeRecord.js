import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import { isBeforeWork, outcomeKindOf } from '../../rules/arrangeJob';
import { formatMomentWithOffset } from '../../utils/time';
import StoredImage from '../StoredImage';

/** A signature or a refusal, with whose it is and when it was recorded. */
const OutcomeRecord = ({ outcome }) => {
  const { t } = useTranslation();
  const signer = { name: outcome.signerName };
  const kind = isBeforeWork(outcome) ? 'signedBeforeWork' : outcomeKindOf(outcome);
  const tone = kind === 'unattended' ? tones.neutral : tones.danger;
  return (
    <>
      {outcome.signatureUri && (
        <StoredImage
          uri={outcome.signatureUri}
          label={t('signOff.signatureOf', signer)}
          fit="contain"
          style={styles.signature}
        />
      )}
      {outcome.refusalReason && (
        <Text style={[styles.reason, { color: tone.text, backgroundColor: tone.tint }]}>
          {outcome.refusalReason}
        </Text>
      )}
      <View>
        <Text style={type.label}>{t(`signOff.by.${kind}`, signer)}</Text>
        <Text style={type.hint}>{formatMomentWithOffset(outcome.recordedAt)}</Text>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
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
  },
});

export default OutcomeRecord;
