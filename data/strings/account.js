export default {
  signIn: 'Sign in',
  signUp: 'Sign up',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{shortest}} characters.',
  name: 'Your name',
  nameHint: 'Optional. Printed on your reports.',
  signInLead: 'Before and after photos, a signature and a PDF report for every job.',
  signUpLead: 'You need a connection once. After that the app works with no signal.',
  noAccount: 'New here?',
  hasAccount: 'Have an account?',
  forgotPassword: 'Forgot password?',
  expired: {
    lead: 'Your sign-in has expired. Your jobs are still on this phone, and sync once you sign in.',
    notice: 'Your sign-in has expired, so nothing is syncing.',
    workOffline: 'Keep working offline',
  },
  lost: {
    lead: {
      unknown:
        'The server does not know the account {{email}}. Its jobs are still on this phone. Sign up again, or sign in to another account, and you can move them there.',
      deleted:
        'The account {{email}} was deleted. This phone holds work that was never sent, so it has not been erased. To read or erase it, keep working offline.',
    },
    notice: {
      unknown:
        'The server does not know the account {{email}}, so nothing is syncing. Its jobs are still on this phone.',
      deleted:
        'The account {{email}} was deleted. This phone holds work that was never sent, so share what you need before you erase it.',
    },
    earlier: {
      unknown_one:
        'This phone holds 1 job of an earlier account, {{email}}, which the server does not know.',
      unknown_other:
        'This phone holds {{count}} jobs of an earlier account, {{email}}, which the server does not know.',
      deleted_one: 'This phone still holds 1 job of the deleted account {{email}}.',
      deleted_other: 'This phone still holds {{count}} jobs of the deleted account {{email}}.',
    },
    moveOrErase: 'Move or erase',
    choiceTitle: 'The jobs of {{email}}',
    moveToNew: 'Move to a new sign-in',
    moveTo: 'Move to {{email}}',
    moveHint:
      'They become that account’s personal jobs, with the photos and reports on this phone.',
    erase: 'Erase from this phone',
    eraseTitle: 'Erase these jobs?',
    eraseMessage:
      'The jobs of {{email}} are erased from this phone, with their photos, signatures and reports. It may hold the only copy. This cannot be undone.',
    eraseYes: 'Erase',
    erased: 'The account {{email}} was deleted, and its data has been erased from this phone.',
  },
  departure: {
    removed:
      'You were removed from {{company}}. Your jobs for it stay with the company, and are no longer shown here.',
    deleted:
      '{{company}} was deleted, and its jobs with it. A job that held unsent work is now your personal job.',
  },
  link: {
    offer: 'Email me a sign-in link',
    title: 'Sign in by email',
    lead: {
      asking: 'We email you a link and a code, so you need no password.',
      sent: 'If {{email}} has an account, a link is on its way. Open it, or type its code here.',
      typing: 'Type your address, and the code from the email.',
      opened: 'Check that this is your address, then sign in.',
    },
    send: 'Send link',
    haveCode: 'I have a code',
    firstUse:
      'An account’s first code or link clears its password and signs its other phones out. To keep both, use it on a phone that is already signed in.',
    code: 'Code',
    codeHint: 'It works once, for 15 minutes.',
    startOver: 'Ask for a new link',
  },
  newPassword: {
    notice: 'You signed in by email. Set a new password for next time.',
    set: 'Set password',
    label: 'New password',
  },
  workMode: {
    title: 'How do you work?',
    lead: 'You can create or join a company later, in Settings.',
    laterLead: 'The jobs that you already have stay your own.',
    alone: { title: 'Working alone', hint: 'Your jobs and reports are yours only.' },
    create: {
      title: 'Create company',
      hint: 'Invite your crew and see all their jobs.',
      field: 'Company name',
    },
    join: {
      title: 'Join company',
      hint: 'Your new jobs upload to the company.',
      field: 'Invite code',
      message: 'Ask the company’s admin for a code.',
    },
  },
};
