export default {
  title: 'Job evidence report',
  documentTitle: 'Job evidence report {{reference}}, version {{version}}',
  fileName: 'Report {{reference}} v{{version}}',
  fileNameDraft: '(draft)',
  version: 'Version {{version}}',
  shortId: 'ID {{id}}',
  made: 'Made {{time}}',
  page: 'Page {{number}} of {{total}}',
  watermark: 'DRAFT',
  clock: 'Times are from the device’s clock, in {{offset}} unless marked otherwise.',

  customer: 'Customer',
  worker: 'Worker',
  status: 'Status',
  open: 'Open, not yet completed',
  completed: 'Completed {{time}}',
  scheduled: 'Scheduled {{day}}',
  phasePhotos: { before: 'Before photos', after: 'After photos' },
  taken: {
    before_zero: 'Before photos',
    before_one: '1 before photo',
    before_other: '{{count}} before photos',
    after_zero: 'After photos',
    after_one: '1 after photo',
    after_other: '{{count}} after photos',
  },
  none: 'None',

  signOff: {
    title: 'Customer sign-off',
    signed: 'Signed',
    refused: 'Refusal recorded',
    pending: 'Signature or refusal',
    acknowledgement: 'Acknowledgement',
    unsignedAcknowledgement: 'Acknowledgement (not signed)',
    shown: 'Photos in the job at that time: {{before}} before, {{after}} after.',
    at: { signed: 'Signed {{time}}', refused: 'Did not sign. Recorded {{time}}' },
    refusal: 'No signature given',
    workersRecord: 'The worker’s record, not the customer’s statement.',
    none: 'No signature or refusal has been recorded.',
    noSnapshot:
      'This is the job’s present wording. No copy was kept at the time, so later edits cannot be listed.',
    event: { signed: 'sign-off', refused: 'the refusal' },
    addedAfter: 'Added after {{event}}',
    changedAfter: 'Changed after {{event}}',
  },

  photos: {
    pairs: 'Before and after',
    pairsHint: 'Paired by the worker',
    title: 'Photos',
    other: 'Other photos',
    unpairedHint: 'Not paired',
    extra: 'Not part of the completed job',
  },

  notes: { title: 'Notes', hint: 'Not part of the acknowledgement' },

  changes: {
    title: 'Changes after {{event}}',
    notice_one: '1 change was made after {{event}}. It is listed later in this report.',
    notice_other:
      '{{count}} changes were made after {{event}}. They are listed later in this report.',
    photoAdded: 'Photo {{number}} added',
    photoRemoved: { before: 'A before photo was removed', after: 'An after photo was removed' },
    photoChanged: 'Photo {{number}}: {{field}} changed',
    job: '{{field}} changed',
    taken: 'Taken',
    was: 'Was',
    now: 'Now',
    blank: '(blank)',
    field: { sha256: 'SHA-256', pair: 'Pair', number: 'Its number then' },
    renumbered: '{{now}} (then {{was}})',
  },

  history: {
    title: 'Other sign-offs',
    notice_one: '1 other signature or refusal was recorded. It is listed later in this report.',
    notice_other:
      '{{count}} other signatures or refusals were recorded. They are listed later in this report.',
    replaced: 'Replaced by a later sign-off',
    extra: 'Recorded on another phone, and not part of the completed job',
  },

  originals: {
    title: 'Original photos',
    explanation:
      'The pictures shown are smaller copies. Each original file can be checked against its SHA-256 below.',
    unknown: 'Not recorded',
  },
};
