export default {
  title: 'Jobs',
  newJob: 'New job',
  editJob: 'Edit job',
  photoCounts: 'B{{before}}/A{{after}}',
  empty: {
    all: 'No jobs yet',
    open: 'No open jobs',
    completed: 'No completed jobs',
    hint: 'Start a job, photograph the work before and after, and send the report. No signal needed.',
    filteredHint: 'Choose All to see your other jobs.',
  },
  firstSync: {
    title: { running: 'Fetching your jobs', failed: 'Your jobs could not be fetched' },
    hint: 'You can start a new one meanwhile.',
    progress: 'Fetching your jobs: {{count}} so far.',
    failed: 'This phone’s first sync did not finish, so jobs may be missing. {{cause}}',
  },
  form: {
    customerHint: 'Only the name is needed to start.',
    job: 'Job',
    contact: 'Contact',
    notes: 'Job notes',
    notesHint: 'Notes are printed in the report.',
  },
};
