/**
 * What the rules and the device can refuse, by code. The app loads these into its string
 * catalogue; the server sends them as they are.
 */
export const PROBLEM_MESSAGES = {
  invalid: '{{summary}}',
  nameRequired: 'Enter a name.',
  customerNameRequired: 'Enter the customer’s name.',
  referenceRequired: 'Enter a reference.',
  noteRequired: 'Type the note first.',
  acknowledgementRequired: 'Enter the text that the customer signs under.',
  reasonRequired: 'Choose or type a reason.',
  tooLong: 'Use at most {{limit}} characters. This has {{length}}.',
  tooMany: 'Send at most {{limit}}.',
  searchTooLong: 'Search for at most {{limit}} characters.',
  badEmail: 'Enter an email address like name@example.com.',
  badPhone: 'Enter a phone number of 5 to 15 digits, like +44 20 7946 0000.',
  badDate: 'Enter a real date.',
  signatureTooSmall: 'Sign in the box first. A dot is not enough.',
  notRead: 'Read the wording and check the name, then tap Accept.',
  padSilent: 'The signature pad did not answer. Clear it and sign again.',

  jobNotFound: 'This job no longer exists.',
  noteNotFound: 'This note no longer exists.',
  noteFixed: 'This note is part of the job’s history, so it cannot be changed.',
  notesLocked: 'This job is completed, so its notes can be left out of the report but not changed.',
  badSignOff: 'This is not a sign-off that the app records.',
  photoNotFound: 'This photo no longer exists.',
  jobReadOnly: 'Only the worker who made this job can change it.',
  jobLocked: 'This job is completed, so its photos and sign-off are locked.',
  jobIncomplete: 'A job needs a before photo, an after photo and a signature or refusal.',
  tooManyPhotos: 'A job holds at most {{limit}} photos. Delete one to take another.',
  tooManyNotes: 'A job holds at most {{limit}} notes.',
  outcomeExists: 'This job already has a signature or refusal.',
  noBeforePhotos: 'Take a before photo first. It is what the customer signs for.',
  changedDuringSignOff: 'The job changed while this screen was open. Check it, then try again.',
  badPair: 'A pair is one before photo and one after photo of the same job.',
  ringOutside: 'A ring must be on the picture.',
  ringSize: 'A ring’s radius is from {{lowest}} to {{highest}} of the picture’s shorter side.',
  tooManyRings: 'A photo holds at most {{limit}} rings. Move or remove one.',

  dataFromNewerApp: 'These jobs were saved by a newer version of the app. Update the app.',
  storageFull: 'Not enough storage to save photo',
  noRoom: 'Not enough storage. Free some space, then try again.',
  badShot: 'The camera did not deliver a whole photo. Take it again.',
  cameraTimeout: 'The camera did not answer. Take the photo again.',
  photoUnreadable: 'The picture could not be processed.',
  photosNotReady: 'Photo {{numbers}} could not be processed. Retry or delete it first.',

  offline: 'The server could not be reached. Check your connection, then try again.',
  serverSilent: 'The server took too long to answer. Try again with a better signal.',
  badAnswer: 'The server’s answer could not be read (status {{status}}). Try again later.',
  serverNotSet: 'This build of the app names no server. Build it with EXPO_PUBLIC_API_URL.',
  serverNotSecure: 'The server’s address must start with https://.',
  openInOtherTab: 'The app is open in another tab. Use that one, or close it and try again.',
  notUploadedYet: 'The server lacks a file of this job. If another phone has it, sync that phone.',
  downloadDamaged: 'A file was damaged on its way here. Try again.',
  fileGone: 'A file of this job is no longer on this phone, so it cannot be uploaded.',

  emailRequired: 'Enter your email address.',
  passwordRequired: 'Enter your password.',
  passwordTooShort: 'Use at least {{limit}} characters.',
  companyNameRequired: 'Enter the company’s name.',
  codeRequired: 'Enter the code.',
  badCode: 'A code has 8 letters and digits, like K7QD-2M9X.',
  emailTaken: 'This email address already has an account. Sign in instead.',
  wrongCredentials: 'The email address or password is wrong.',
  wrongPassword: 'The current password is wrong.',
  linkInvalid: 'This code is wrong, used or over 15 minutes old. Ask for a new one.',
  mailUnavailable: 'The server could not send the email. Use your password, or try again later.',
  signedOut: 'Sign in again.',
  tooManyAttempts: 'Too many attempts. Try again in {{minutes}} min.',
  inviteWrong: 'No invitation has this code. Check it and try again.',
  inviteUsed: 'This code has already been used. Ask for a new one.',
  inviteExpired: 'This code has expired. Ask for a new one.',
  alreadyInCompany: 'You already belong to a company.',
  notInCompany: 'This job belongs to a company that you are not a member of.',
  adminOnly: 'Only an admin of the company can do this.',
  ownerOnly: 'Only the owner of the company can do this.',
  ownerStays: 'The owner cannot be removed. Transfer the company first.',
  ownsCompany: 'Transfer or delete your company first.',
  typeDelete: 'Type the word DELETE.',
  deletionOffline: 'Deleting your data needs a connection. This phone has not been erased.',
  deletionUnconfirmed:
    'The server did not say whether it deleted your account, so this phone has not been erased. Try again.',
  companyWorkUnsent:
    'This phone holds company work that must be sent first, so nothing has been deleted. {{cause}}',
  accountUnknown: 'The server does not know this account. Erase its jobs from the notice on Jobs.',
  memberNotFound: 'This person is not a member of the company.',
  recordNotFound: 'The server does not have this record.',
  recordTaken: 'This id belongs to another record.',
  onlyAdded: 'Sign-offs, reports and completions cannot be deleted.',
  notChanged: 'The server keeps its own version of this record, which cannot be changed.',
  tooManyRows: 'The server holds at most {{limit}} {{things}} of one job.',
  rowsMissing: 'The server does not yet have all that this job was completed with.',
  sealMismatch: 'This completion does not match the job’s photos and sign-off.',
  jobPurged: 'The server no longer keeps this job.',
  appTooOld: 'Update the app to send a completed or deleted job. Your work stays on the phone.',
  serverRestored: 'The server has lost changes that it once had.',
  workerLeft: 'This job’s worker has left the company, so nobody could complete it again.',
  jobNotWhole: 'Part of this job has not reached this phone yet. Sync, then try again.',
  fileNotFound: 'The file was not found on the server.',
  fileTooLarge: 'This file is over the limit of {{megabytes}} MB.',
  quotaFull:
    'This account has used its {{gigabytes}} GB on the server, so the file stays on this phone. Ask whoever runs the server for more.',
  signUpClosed: 'This server takes no new accounts. Ask whoever runs it.',
  tooManyAtOnce: 'This account is already sending too much at once. It will be tried again.',
  serverFull: 'The server’s disk is full. Nothing was saved there; try again later.',
  fileWrongType: 'This file is not a {{types}} file.',
  fileMismatch: 'The file’s size or hash differs from its record’s.',
  fileExists: 'This record already has a different file.',
  badRequest: 'The request could not be read.',
  requestTooLarge: 'The request is too large.',
  routeNotFound: 'The server has no such address.',
  serverFault: 'The server could not do this. Try again later.',

  reportCancelled: 'The report was cancelled. Nothing was saved.',
  reportIncomplete: 'The device left part of the report out, so none was saved. Try again.',
  printTimedOut: 'The device took too long to lay out the report. Try again.',
  photoMissing: 'The file of photo {{numbers}} is missing or damaged, so no report was made.',
  signatureMissing: 'The signature of {{name}} is missing or damaged, so no report was made.',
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
