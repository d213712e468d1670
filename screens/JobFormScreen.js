import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/ChipGroup';
import DateField from '../components/DateField';
import Field from '../components/Field';
import FormBody from '../components/form/FormBody';
import LoadState from '../components/LoadState';
import Screen from '../components/Screen';
import Section from '../components/Section';
import { createJob, updateJob, useJob, useStartingJob } from '../hooks/jobs';
import { SERVICE_TYPES } from '../rules/forms';
import { LIMITS } from '../rules/limits';
import JobNotes from './parts/JobNotes';
import { useScreenForm } from './parts/useScreenForm';

// In the order of the screen, so the first wrong field is the one that gets the focus.
const FIELDS = [
  'customerName',
  'serviceType',
  'siteAddress',
  'itemDescription',
  'reference',
  'scheduledAt',
  'customerPhone',
  'customerEmail',
  'privateNote',
  'notes',
];

const SavedNotes = ({ jobId }) => {
  const { t } = useTranslation();
  const { data: view } = useJob(jobId);
  return view ? <JobNotes view={view} hint={t('jobs.form.savedNotesHint')} /> : null;
};

const JobForm = ({ job, draft, onSaved, ...header }) => {
  const { t } = useTranslation();
  const isNew = !job.id;
  const startingValues = Object.fromEntries(FIELDS.map((name) => [name, job[name] ?? '']));
  const form = useScreenForm(startingValues, {
    // While the form was open, a sync may have changed the other fields, or the day its reference.
    save: (values, touched) =>
      isNew ? createJob({ ...values, reference: touched.reference }) : updateJob(job.id, touched),
    onSaved,
    draft,
  });
  const field = (name) => ({ label: t(`common.field.${name}`), ...form.field(name) });

  return (
    <Screen {...header}>
      <FormBody form={form}>
        <Field
          {...field('customerName')}
          hint={job.customerName ? null : t('jobs.form.customerHint')}
          limit={LIMITS.customerName}
          autoFocus={!job.customerName}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={isNew ? form.submit : undefined}
        />
        <Section title={t('jobs.form.job')}>
          <ChipGroup
            {...field('serviceType')}
            options={SERVICE_TYPES.map((value) => ({ value, text: t(`common.service.${value}`) }))}
          />
          <Field
            {...field('siteAddress')}
            limit={LIMITS.address}
            multiline
            autoCapitalize="words"
          />
          <Field {...field('itemDescription')} limit={LIMITS.itemDescription} multiline />
          <Field
            {...field('reference')}
            limit={LIMITS.reference}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <DateField {...field('scheduledAt')} />
        </Section>
        <Section title={t('jobs.form.contact')}>
          <Field {...field('customerPhone')} inputMode="tel" />
          <Field
            {...field('customerEmail')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Section>
        <Field
          {...field('privateNote')}
          hint={t('jobs.form.privateNoteHint')}
          limit={LIMITS.privateNote}
          multiline
          autoCorrect={false}
        />
        {isNew ? (
          <Field
            {...form.field('notes')}
            label={t('jobs.form.notes')}
            hint={t('jobs.form.notesHint')}
            limit={LIMITS.note}
            lines={4}
            multiline
          />
        ) : (
          <SavedNotes jobId={job.id} />
        )}
      </FormBody>
    </Screen>
  );
};

const JobFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { jobId, repeatsJobId } = route.params;
  const query = useStartingJob(route.params);
  const header = { title: t(jobId ? 'jobs.editJob' : 'jobs.newJob'), onBack: navigation.goBack };

  if (!query.data) {
    return (
      <Screen {...header}>
        <LoadState query={query} />
      </Screen>
    );
  }
  return (
    <JobForm
      {...header}
      job={query.data}
      draft={{ name: jobId ? 'editJob' : 'newJob', jobId: jobId ?? repeatsJobId }}
      onSaved={(job) =>
        jobId ? navigation.goBack() : navigation.replace('JobDetail', { jobId: job.id })
      }
    />
  );
};

export default JobFormScreen;
