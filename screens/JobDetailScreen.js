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
import NoteList from '../components/job/NoteList';
import PhotoGrids from '../components/job/PhotoGrids';
import Notice from '../components/Notice';
import { describeFailedPhotos } from '../components/photo/photoWords';
import Screen from '../components/Screen';
import Section from '../components/Section';
import OtherOutcomes from '../components/signOff/OtherOutcomes';
import OutcomeSection from '../components/signOff/OutcomeSection';
import { describeError } from '../data/i18n';
import { space, tones } from '../data/theme';
import { retryPhotos } from '../hooks/photos';
import { retrySync } from '../hooks/sync';
import { useJobFiles } from '../hooks/useJobFiles';
import { mainActionOf } from '../rules/completion';
import { useJobActions } from './parts/useJobActions';
import { withJob } from './parts/withJob';

const JobDetailScreen = ({ navigation, view, refresh }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const dialog = useDialog();
  const actions = useJobActions(navigation, view);
  const { job, photos, notes, isOwn } = view;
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
    (await dialog.choose({ title: job.reference, options }))?.onPress();
  };

  // The next step has the main button, so it does not appear in its section as well.
  const button = (name, kind = 'outline') =>
    name !== step && actions[name] && <Button key={name} kind={kind} {...actions[name]} />;

  const reportButtons = ['complete', 'report', 'reports'].map((name) => button(name));

  const header = (
    <View style={styles.header}>
      <OldCopyNotice job={job} refresh={refresh} />
      <JobSummary job={job} isOwn={isOwn} />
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
      <NoteList notes={notes} add={actions.note} />
      {reportButtons.some(Boolean) && (
        <Section
          title={t('jobDetail.reportSection')}
          hint={actions.complete && t('jobDetail.draftHint')}
        >
          <ButtonRow>{reportButtons}</ButtonRow>
        </Section>
      )}
      {button('reopen')}
      {button('remove', 'danger')}
    </View>
  );

  return (
    <Screen
      title={job.reference}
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
        {...{ photos, header, footer }}
        onAdd={actions.before && ((phase) => actions[phase].onPress())}
        onOpen={openPhoto}
        onRetryUpload={isOwn ? retryUploads : null}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: space.gap },
  sections: { gap: space.section, paddingTop: space.section },
});

export default withJob(JobDetailScreen);
