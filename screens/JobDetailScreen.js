import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import OldCopyNotice from '../components/company/OldCopyNotice';
import { useDialog } from '../components/dialog/DialogProvider';
import HistoryNotices from '../components/job/HistoryNotices';
import JobSummary from '../components/job/JobSummary';
import MainActionBar from '../components/job/MainActionBar';
import PhotoGrids from '../components/job/PhotoGrids';
import Notice from '../components/Notice';
import { describeFailedPhotos } from '../components/photo/photoWords';
import Screen from '../components/Screen';
import Section from '../components/Section';
import BeforeWorkOffer from '../components/signOff/BeforeWorkOffer';
import OtherOutcomes from '../components/signOff/OtherOutcomes';
import OutcomeSection from '../components/signOff/OutcomeSection';
import { describeError } from '../data/i18n';
import { space, tones } from '../data/theme';
import { retryPhotos } from '../hooks/photos';
import { retrySync } from '../hooks/sync';
import { useJobFiles } from '../hooks/useJobFiles';
import { mainActionOf } from '../rules/completion';
import BusinessNameOffer from './parts/BusinessNameOffer';
import JobNotes from './parts/JobNotes';
import { useJobActions } from './parts/useJobActions';
import { withJob } from './parts/withJob';

const JobDetailScreen = ({ navigation, view, refresh }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const dialog = useDialog();
  const actions = useJobActions(navigation, view);
  const { job, photos, letterhead, isOwn } = view;
  const jobId = job.id;
  const step = isOwn ? mainActionOf(view) : null;

  const files = useJobFiles(view);
  const retryUploads = useCallback(() => retrySync(jobId), [jobId]);

  const openPhoto = useCallback(
    (photo) => navigation.navigate('PhotoViewer', { jobId, photoId: photo.id }),
    [navigation, jobId],
  );

  const showAllActions = async () => {
    const options = Object.values(actions).filter(Boolean);
    (await dialog.choose({ title: job.reference, options }))?.onPress({ isFromList: true });
  };

  // The next step has the main button, so it does not appear in its section as well.
  const button = (name, kind = 'outline') =>
    name !== step && actions[name] && <Button key={name} kind={kind} {...actions[name]} />;

  const reportButtons = ['complete', 'report', 'reports'].map((name) => button(name));

  // It stands by the report's buttons, and moves to the top when the report is the next step.
  const nameOffer = isOwn && !letterhead.businessName && <BusinessNameOffer />;

  const header = (
    <View style={styles.group}>
      <OldCopyNotice job={job} refresh={refresh} />
      <JobSummary view={view} />
      <HistoryNotices view={view} />
      <Notice
        text={describeFailedPhotos(photos)}
        action={{
          title: t('common.retry'),
          onPress: () => dialog.attempt(() => retryPhotos(jobId)),
        }}
      />
      <Notice
        text={job.syncState === 'error' && t('jobDetail.syncFailed', { cause: job.syncError })}
        action={{ title: t('jobDetail.retrySync'), onPress: retryUploads }}
      />
      <Notice
        tone={tones.waiting}
        icon="cloud-download-outline"
        text={files.error && t('jobDetail.fetchFailed', { cause: describeError(files.error) })}
        action={{ title: t('jobDetail.fetchAgain'), onPress: () => files.refetch() }}
      />
      {step === 'report' && nameOffer}
      {actions.beforeWork && !view.acknowledgement && (
        <BeforeWorkOffer photos={photos} action={actions.beforeWork} />
      )}
    </View>
  );

  const footer = (
    <View style={[styles.sections, !step && { paddingBottom: bottom }]}>
      <OutcomeSection view={view} onEditAcknowledgement={actions.acknowledgement?.onPress}>
        <ButtonRow>
          {button('outcome')}
          {button('refusal')}
        </ButtonRow>
      </OutcomeSection>
      <OtherOutcomes outcomes={view.otherOutcomes} />
      <JobNotes view={view} />
      {reportButtons.some(Boolean) && (
        <Section
          title={t('jobDetail.reportSection')}
          hint={actions.complete && t('jobDetail.draftHint')}
        >
          {step !== 'report' && nameOffer}
          <ButtonRow>{reportButtons}</ButtonRow>
        </Section>
      )}
      <View style={styles.group}>
        {button('repeat')}
        {button('reopen')}
        {button('remove', 'danger')}
      </View>
    </View>
  );

  return (
    <Screen
      title={job.customerName}
      onBack={navigation.goBack}
      action={
        isOwn && {
          icon: 'create-outline',
          label: t('jobs.editJob'),
          onPress: () => navigation.navigate('JobForm', { jobId }),
        }
      }
      footer={
        step && (
          <MainActionBar
            key={step}
            action={{ ...actions[step], title: t(`jobDetail.step.${step}`, actions[step].title) }}
            warning={step === 'complete' && t('jobDetail.completeHint')}
            onMore={showAllActions}
          />
        )
      }
    >
      <PhotoGrids
        // Completing or reopening returns to the top, which says what became of the job.
        key={job.status}
        {...{ photos, header, footer }}
        onAdd={actions.before && ((phase) => actions[phase].onPress())}
        onOpen={openPhoto}
        onRetryUpload={isOwn ? retryUploads : null}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  group: { gap: space.gap },
  sections: { gap: space.section, paddingTop: space.section },
});

export default withJob(JobDetailScreen);
