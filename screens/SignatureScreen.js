import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, Text, View } from 'react-native';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import { useDialog } from '../components/dialog/DialogProvider';
import { discardQuestion } from '../components/dialog/QuestionDialog';
import Field from '../components/Field';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import AcknowledgedPhotos from '../components/signOff/AcknowledgedPhotos';
import SigningBox from '../components/signOff/SigningBox';
import { colors, radius, space, tones, type } from '../data/theme';
import { recordSignature } from '../hooks/jobs';
import { jobDay } from '../rules/completion';
import { LIMITS } from '../rules/limits';
import { takeSnapshot } from '../rules/signOff';
import { formatDay } from '../utils/time';
import { useScreenForm } from './parts/useScreenForm';
import { withJob } from './parts/withJob';

const SignatureScreen = ({ navigation, route, view }) => {
  const { job, photos, letterhead } = view;
  const { t } = useTranslation();
  const dialog = useDialog();
  const pad = useRef(null);
  const [hasInk, setHasInk] = useState(false);
  const { replace } = route.params;

  const form = useScreenForm(
    { signerName: job.customerName },
    {
      save: async (values) => {
        const shown = takeSnapshot(view);
        await recordSignature(
          job.id,
          { ...values, ...(await pad.current.read()) },
          { replace, shown },
        );
      },
      onSaved: () => navigation.goBack(),
      hasOtherInput: hasInk,
    },
  );

  const startStroke = () => {
    Keyboard.dismiss();
    setHasInk(true);
    form.clearFailure();
  };

  const clear = () => {
    pad.current.clear();
    setHasInk(false);
  };

  const refuse = async () => {
    if (hasInk && !(await dialog.confirm(discardQuestion()))) return;
    const { signerName } = form.values;
    clear();
    form.setValue('signerName', job.customerName);
    navigation.navigate('Refusal', { ...route.params, signerName });
  };

  const openPhoto = (photo) =>
    navigation.navigate('PhotoViewer', { jobId: job.id, photoId: photo.id, isForCustomer: true });

  const queued = photos.filter((photo) => photo.fileState === 'captured').length;

  const details = [
    [job.reference, t(`common.service.${job.serviceType}`), formatDay(jobDay(job))],
    [job.siteAddress?.replaceAll('\n', ', '), job.itemDescription],
    [job.customerPhone, job.customerEmail],
  ].map((parts) => parts.filter(Boolean).join(' · '));

  // The pad is outside the scrolling part, so an upright stroke cannot scroll the page.
  const footer = (
    <>
      <Notice text={form.failure} />
      <Notice
        tone={tones.primary}
        icon="hourglass-outline"
        text={form.isBusy && queued > 0 && t('signOff.finishing', { count: queued })}
      />
      <SigningBox ref={pad} signerName={form.values.signerName} onInk={startStroke} />
      <ButtonRow>
        <Button kind="danger" title={t('signOff.refuse')} onPress={refuse} />
        <Button kind="soft" title={t('signOff.clear')} onPress={clear} />
        <Button
          title={t('signOff.accept')}
          busy={form.isBusy}
          onPress={form.submit}
          style={styles.accept}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={letterhead.businessName ?? t('signOff.title')}
      onBack={navigation.goBack}
      footer={footer}
    >
      <ScrollBody persistentScrollbar roomBelow={0} style={styles.body}>
        <View>
          <Text style={type.title}>{job.customerName}</Text>
          <Text style={type.hint}>{details.filter(Boolean).join('\n')}</Text>
        </View>
        <Text style={styles.acknowledgement}>{job.ackText}</Text>
        <AcknowledgedPhotos photos={photos} onOpen={openPhoto} />
        <Field
          label={t('signOff.signerName')}
          limit={LIMITS.personName}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          {...form.field('signerName')}
        />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { gap: space.gap, paddingTop: space.gap, paddingBottom: space.gap },
  acknowledgement: {
    ...type.body,
    padding: space.gap,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  accept: { minWidth: 112 },
});

export default withJob(SignatureScreen);
