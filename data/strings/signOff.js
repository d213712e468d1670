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
  pending: 'Pending',
  signed: 'Signed',
  refused: 'Refused',
  signedBy: 'Signed by {{name}}',
  refusedBy: 'No signature from {{name}}',
  signatureOf: 'Signature of {{name}}',
  editAcknowledgement: 'Edit acknowledgement',
  editAfterSignOff: 'The sign-off keeps the words that were shown. Get a new one for these.',
  changedSince_one: 'One change since the sign-off. The report lists it.',
  changedSince_other: '{{count}} changes since the sign-off. The report lists them.',
  replaceTitle: { signed: 'Replace the signature?', refused: 'Replace the refusal?' },
  replaceMessage: 'The earlier one stays in the job’s history, and the report shows it.',
  replace: 'Replace',

  title: 'Signature',
  signerName: 'Name of the person signing',
  pad: 'Signature pad',
  padHint: 'Sign here as {{name}}',
  finishing_one: 'Finishing the last photo. The signature is saved after that.',
  finishing_other: 'Finishing the last {{count}} photos. The signature is saved after that.',
  clear: 'Clear',
  accept: 'Accept',
  refuse: 'Refuse',
  photosShown_one: '1 photo',
  photosShown_other: '{{count}} photos',

  refusalTitle: 'Refusal',
  refusalHint: 'The report shows this as your own record, not as the customer’s words.',
  usualReasons: 'Usual reasons',
  reasons: ['Customer left', 'Nobody present', 'Declined to sign', 'Disputes the work'],
  reason: 'Reason',
  refuserName: 'Who was asked to sign',
};
