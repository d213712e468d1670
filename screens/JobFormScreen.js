import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/ChipGroup';
import DateField from '../components/DateField';
import Field from '../components/Field';
import FormBody from '../components/form/FormBody';
import LoadState from '../components/LoadState';
import Screen from '../components/Screen';
import Section from '../components/Section';
import { createJob, updateJob, useJobDraft } from '../hooks/jobs';
import { changedValues } from '../rules/conflicts';
import { SERVICE_TYPES } from '../rules/forms';
import { LIMITS } from '../rules/limits';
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
  'notes',
];

const JobForm = ({ draft, isNew, save, onSaved, ...header }) => {
  const { t } = useTranslation();
  const startingValues = Object.fromEntries(FIELDS.map((name) => [name, draft[name] ?? '']));
  const form = useScreenForm(startingValues, {
    // A sync may have changed the other fields while the form was open.
    save: (values) => save(isNew ? values : changedValues(startingValues, values)),
    onSaved,
  });
  const field = (name) => ({ label: t(`common.field.${name}`), ...form.field(name) });

  return (
    <Screen {...header}>
      <FormBody form={form}>
        <Field
          {...field('customerName')}
          hint={isNew ? t('jobs.form.customerHint') : null}
          limit={LIMITS.customerName}
          autoFocus={isNew}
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
        {isNew && (
          <Field
            {...form.field('notes')}
            label={t('jobs.form.notes')}
            hint={t('jobs.form.notesHint')}
            limit={LIMITS.note}
            lines={4}
            multiline
          />
        )}
      </FormBody>
    </Screen>
  );
};

const JobFormScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const draft = useJobDraft(jobId);
  const header = { title: t(jobId ? 'jobs.editJob' : 'jobs.newJob'), onBack: navigation.goBack };

  if (!draft.data) {
    return (
      <Screen {...header}>
        <LoadState query={draft} />
      </Screen>
    );
  }
  return (
    <JobForm
      {...header}
      draft={draft.data}
      isNew={!jobId}
      save={(values) => (jobId ? updateJob(jobId, values) : createJob(values))}
      onSaved={(job) =>
        jobId ? navigation.goBack() : navigation.replace('JobDetail', { jobId: job.id })
      }
    />
  );
};

export default JobFormScreen;
