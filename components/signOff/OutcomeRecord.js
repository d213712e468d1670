import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, space, tones, type } from '../../data/theme';
import { formatMoment } from '../../utils/time';
import StoredImage from '../StoredImage';

/** A signature or a refusal, with whose it is and when it was recorded. */
const OutcomeRecord = ({ outcome }) => {
  const { t } = useTranslation();
  const signer = { name: outcome.signerName };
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
      {outcome.refusalReason && <Text style={styles.reason}>{outcome.refusalReason}</Text>}
      <View>
        <Text style={type.label}>{t(`signOff.${outcome.type}By`, signer)}</Text>
        <Text style={type.hint}>{formatMoment(outcome.recordedAt)}</Text>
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
    color: tones.danger.text,
    backgroundColor: tones.danger.tint,
  },
});

export default OutcomeRecord;
