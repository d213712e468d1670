export default {
  wording: {
    delivery:
      'I have received the goods, and I agree that the photos show their condition on delivery.',
    installation:
      'I have seen the installation, and I agree that the photos show the site before and after the work.',
    detailing:
      'I have inspected the vehicle, and I agree that the photos show its condition before and after the work.',
    cleaning:
      'I have seen the cleaning, and I agree that the photos show the condition before and after it.',
    other:
      'I have seen the work and the photos recorded for this job, and I agree that they show its condition before and after.',
  },
  beforeWorkWording:
    'I agree that these photos show the condition before work begins, including any damage marked in them.',
  section: 'Sign-off',
  others: 'Other sign-offs',
  state: {
    pending: 'Pending',
    signedBeforeWork: 'Signed before work',
    signed: 'Signed',
    unattended: 'Unattended',
    refused: 'Refused',
    deliveryRefused: 'Delivery refused',
    changedSince: 'Changed since',
  },
  by: {
    signedBeforeWork: 'Signed before work by {{name}}',
    signed: 'Signed by {{name}}',
    unattended: 'Unattended: nobody present to sign',
    refused: 'No signature from {{name}}',
    deliveryRefused: 'Delivery refused by {{name}}',
  },
  which: {
    title: 'Which signature is this?',
    beforeWork: 'Sign before work',
    beforeWorkHint: 'The customer agrees the condition in the before photos.',
    afterWork: 'Sign for the finished job',
    afterWorkHint: 'The final sign-off. This job has no after photo yet.',
  },
  damageOffer: 'Have the customer agree the existing damage before you start.',
  notSigned: 'This wording was not signed',
  signatureOf: 'Signature of {{name}}',
  editAcknowledgement: 'Edit acknowledgement',
  editAfterSignOff: 'The sign-off keeps the words that were shown. Get a new one for these.',
  changedSince_one: 'One change since the sign-off. The report lists it.',
  changedSince_other: '{{count}} changes since the sign-off. The report lists them.',
  replaceTitle: {
    signed: 'Replace the signature?',
    unattended: 'Replace the unattended record?',
    refused: 'Replace the refusal?',
    deliveryRefused: 'Replace the refusal?',
  },
  replaceMessage: 'The earlier one stays in the job’s history, and the report shows it.',
  replace: 'Replace',

  title: { beforeWork: 'Sign before work', afterWork: 'Signature' },
  signerName: 'Name of the person signing',
  pad: 'Signature pad',
  padHint: 'Sign here as {{name}}',
  padCleared:
    'The job changed while you were signing, so the pad was cleared. Read it again, then sign.',
  readOn: 'Read on',
  damage: {
    before_one: 'Existing damage: 1 photo',
    before_other: 'Existing damage: {{count}} photos',
    after_one: 'Damage noted after: 1 photo',
    after_other: 'Damage noted after: {{count}} photos',
  },
  thanks: 'Thank you',
  handBack: 'Please hand the phone back.',
  clear: 'Clear',
  accept: 'Accept',
  refuse: 'Refuse',
  photosShown_one: '1 photo',
  photosShown_other: '{{count}} photos',

  refusalTitle: 'Refusal',
  refusalHint: 'The report shows this as your own record, not as the customer’s words.',
  usualReasons: 'Usual reasons',
  reasons: {
    deliveryRefused: 'Delivery refused',
    left: 'Customer left',
    unattended: 'Nobody present',
    declined: 'Declined to sign',
    disputed: 'Disputes the work',
  },
  reason: 'Reason',
  detailsHint: 'Details are optional, and are printed. Keep codes in the job’s Private note.',
  unattendedHint:
    'The report says “Unattended: nobody present to sign”, with any details that you add. Keep codes in the job’s Private note.',
  deliveryRefuserName: 'Who refused the delivery',
  refuserName: 'Who was asked to sign',
};
