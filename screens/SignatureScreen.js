import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import Field from '../components/Field';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Agreement from '../components/signOff/Agreement';
import SigningBox from '../components/signOff/SigningBox';
import { usePalmGuard } from '../components/signOff/usePalmGuard';
import { useReadToEnd } from '../components/signOff/useReadToEnd';
import { recordSignature } from '../hooks/jobs';
import { missingForCompletion } from '../rules/completion';
import { LIMITS } from '../rules/limits';
import { Problem } from '../rules/problems';
import { asBeforeWork, changesSince, isSignature, takeSnapshot } from '../rules/signOff';
import { cleanLine } from '../rules/text';
import ThankYou from './parts/ThankYou';
import { useScreenForm } from './parts/useScreenForm';
import { withJob } from './parts/withJob';

/** `view` is the job as the customer is to see it. `onSigned` gets the signer's name. */
const Signing = ({ navigation, route, view, title, onSigned }) => {
  const { job, photos } = view;
  const { replace, stage } = route.params;
  const { t } = useTranslation();
  const pad = useRef(null);
  const reading = useReadToEnd();
  const { noteStroke, noteTouch, unlessPalm } = usePalmGuard();

  // The ink answers what was on the screen at its first stroke. If a sync changes that, it goes.
  const [shown, setShown] = useState(null);
  const isOutdated = shown !== null && changesSince(shown, job, photos).length > 0;
  const hasInk = shown !== null && !isOutdated;
  useEffect(() => {
    if (isOutdated) pad.current.clear();
  }, [isOutdated]);

  const save = async ({ signerName }) => {
    const ink = await pad.current.read();
    if (isSignature(ink.strokes) && !reading.isRead) {
      reading.readOn();
      throw new Problem('notRead');
    }
    await recordSignature(job.id, { signerName, ...ink }, { replace, stage, shown });
    return cleanLine(signerName);
  };
  const form = useScreenForm(
    { signerName: job.customerName },
    {
      save,
      onSaved: onSigned,
      draft: { name: `signer ${stage}`, jobId: job.id },
      hasOtherInput: hasInk,
    },
  );

  const startStroke = () => {
    Keyboard.dismiss();
    noteStroke();
    if (!hasInk) setShown(takeSnapshot(view));
    form.clearFailure();
  };

  const clear = () => {
    pad.current.clear();
    setShown(null);
  };

  const refuse = () =>
    navigation.navigate('Refusal', { jobId: job.id, replace, signerName: form.values.signerName });

  const openPhoto = (photo) =>
    navigation.navigate('PhotoViewer', { jobId: job.id, photoId: photo.id, isForCustomer: true });

  // The pad is outside the scrolling part, so an upright stroke cannot scroll the page. A notice
  // goes above it, so that the pad never moves under a finger.
  const footer = (
    <>
      <Notice text={isOutdated ? t('signOff.padCleared') : form.failure} />
      <SigningBox
        ref={pad}
        signerName={form.values.signerName}
        onInk={startStroke}
        onLift={noteStroke}
      />
      <ButtonRow>
        {stage !== 'beforeWork' && (
          <Button
            kind="danger"
            title={t('signOff.refuse')}
            onTouchStart={noteTouch}
            onPress={() => unlessPalm(refuse)}
          />
        )}
        <Button
          kind="soft"
          title={t('signOff.clear')}
          onTouchStart={noteTouch}
          onPress={() => unlessPalm(clear)}
        />
        <Button
          title={t('signOff.accept')}
          busy={form.isBusy}
          onTouchStart={noteTouch}
          onPress={() => unlessPalm(form.submit)}
          style={styles.accept}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title={title} onBack={navigation.goBack} footer={footer}>
      <Agreement view={view} reading={reading} onOpenPhoto={openPhoto}>
        <Field
          label={t('signOff.signerName')}
          limit={LIMITS.personName}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          {...form.field('signerName')}
        />
      </Agreement>
    </Screen>
  );
};

const SignatureScreen = ({ navigation, route, view }) => {
  const { t } = useTranslation();
  const [signerName, setSignerName] = useState(null);
  const { stage } = route.params;
  const isBeforeWork = stage === 'beforeWork';
  const title = view.letterhead.businessName ?? t(`signOff.title.${stage}`);

  if (signerName === null) {
    return (
      <Signing
        {...{ navigation, route, title }}
        view={isBeforeWork ? asBeforeWork(view, t('signOff.beforeWorkWording')) : view}
        onSigned={setSignerName}
      />
    );
  }
  return (
    <Screen title={title}>
      <ThankYou
        job={view.job}
        signedBy={t(`signOff.by.${isBeforeWork ? 'signedBeforeWork' : 'signed'}`, {
          name: signerName,
        })}
        canComplete={!isBeforeWork && missingForCompletion({ ...view, outcome: true }).length === 0}
        onDone={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ accept: { minWidth: 112 } });

export default withJob(SignatureScreen);
