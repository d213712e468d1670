/**
 * What the rules and the device can refuse, by code. The app loads these into its string
 * catalogue; the server sends them as they are.
 */
export const PROBLEM_MESSAGES = {
  invalid: '{{summary}}',
  required: 'This is needed.',
  nameRequired: 'Enter a name.',
  customerNameRequired: 'Enter the customer’s name.',
  referenceRequired: 'Enter a reference.',
  noteRequired: 'Type the note first.',
  acknowledgementRequired: 'Enter the text that the customer signs under.',
  reasonRequired: 'Choose or type a reason.',
  tooLong: 'Use at most {{limit}} characters. This has {{length}}.',
  badEmail: 'Enter an email address like name@example.com.',
  badPhone: 'Enter a phone number of 5 to 15 digits, like +44 20 7946 0000.',
  badDate: 'Enter a real date.',
  signatureTooSmall: 'Sign in the box first. A dot is not enough.',

  jobNotFound: 'This job no longer exists.',
  photoNotFound: 'This photo no longer exists.',
  jobReadOnly: 'Only the worker who made this job can change it.',
  jobLocked: 'This job is completed, so its photos and sign-off are locked.',
  jobIncomplete: 'A job needs a before photo, an after photo and a signature or refusal.',
  tooManyPhotos: 'A job holds at most {{limit}} photos. Delete one to take another.',
  tooManyNotes: 'A job holds at most {{limit}} notes.',
  outcomeExists: 'This job already has a signature or refusal.',
  changedDuringSignOff: 'The job changed while this screen was open. Check it, then try again.',
  badPair: 'A pair is one before photo and one after photo of the same job.',

  dataFromNewerApp: 'These jobs were saved by a newer version of the app. Update the app.',
  storageFull: 'Not enough storage to save photo',
  noRoom: 'Not enough storage. Free some space, then try again.',
  badShot: 'The camera did not deliver a whole photo. Take it again.',
  photoUnreadable: 'The picture could not be processed.',
  photosNotReady: 'Photo {{numbers}} could not be processed. Retry or delete it first.',
};

export const problemMessage = (code, details = {}) =>
  PROBLEM_MESSAGES[code]?.replace(/{{(\w+)}}/g, (_, name) => details[name]) ?? code;

/** A refusal that a user can understand and act on, as opposed to a fault. */
export class Problem extends Error {
  constructor(code, details = {}, options = undefined) {
    super(problemMessage(code, details), options);
    this.name = 'Problem';
    this.code = code;
    this.details = details;
  }
}
