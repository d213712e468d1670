import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { cardShadow, colors, radius, space, type } from '../../data/theme';
import { jobDay } from '../../rules/completion';
import { withDamage } from '../../rules/damage';
import { formatDay } from '../../utils/time';
import Chip from '../Chip';
import ScrollBody from '../ScrollBody';
import AcknowledgedPhotos from './AcknowledgedPhotos';
import DamagePhotos from './DamagePhotos';

/**
 * What the customer signs for. The damage, the wording and the name field (`children`) come before
 * anything that can be long. `reading` is from `useReadToEnd`.
 */
const Agreement = ({ view: { job, photos }, reading, onOpenPhoto, children }) => {
  const { t } = useTranslation();
  const { bodyProps, onEndLayout, isRead, readOn } = reading;
  const damage = withDamage(photos);
  const service = `${t(`common.service.${job.serviceType}`)} · ${formatDay(jobDay(job))}`;
  const details = [
    [job.reference],
    [job.siteAddress?.replaceAll('\n', ', '), job.itemDescription],
    [job.customerPhone, job.customerEmail],
  ].map((parts) => parts.filter(Boolean).join(' · '));

  const heading = (
    <View>
      <Text numberOfLines={2} style={type.title}>
        {job.customerName}
      </Text>
      <Text style={type.hint}>{service}</Text>
    </View>
  );

  return (
    <>
      <ScrollBody {...bodyProps} persistentScrollbar roomBelow={0} style={styles.body}>
        <View onLayout={onEndLayout} style={styles.essentials}>
          {damage.length > 0 ? <DamagePhotos photos={damage} onOpen={onOpenPhoto} /> : heading}
          <Text style={styles.wording}>{job.ackText}</Text>
          {children}
        </View>
        <AcknowledgedPhotos photos={photos} onOpen={onOpenPhoto} />
        <View>
          {damage.length > 0 && heading}
          <Text style={type.hint}>{details.filter(Boolean).join('\n')}</Text>
        </View>
      </ScrollBody>
      {!isRead && (
        <Chip
          isRepeatable
          icon="arrow-down"
          text={t('signOff.readOn')}
          onPress={readOn}
          style={styles.readOn}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  body: { gap: space.gap, paddingTop: space.gap, paddingBottom: space.gap },
  essentials: { gap: space.gap },
  wording: {
    ...type.body,
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  readOn: { ...cardShadow, position: 'absolute', right: space.gutter, bottom: space.small },
});

export default Agreement;
