export const accounts = {
  welcome: {
    hello: 'Namaste! I’m Mitthu.',
    pitch:
      'Lessons, practice and mock exams for KG to class 12, on CBSE, ICSE and the Maharashtra board.',
    email: 'Email',
    emailExample: 'name@example.com',
    emailHint: 'For a young child, use a parent’s email.',
    badEmail: 'Type an email address, such as name@example.com.',
    send: 'Send me a code',
    google: 'Continue with Google',
  },
  code: {
    title: 'Enter your code',
    sent: 'I sent a {{count}}-digit code to',
    madeFor: 'I made a {{count}}-digit code for',
    inTerminal:
      'This server sends no mail. The code is printed in the terminal where the server runs.',
    label: 'Code',
    badCode: 'Type the {{count}} digits of your code.',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{count}} s',
    resent: 'A new code is on its way. Use the newest one.',
  },
  role: {
    title: 'Who is this for?',
    subtitle: 'You choose this once.',
    student: 'I’m a student',
    studentDetail: 'One profile, for my own lessons and tests',
    parent: 'I’m a parent',
    parentDetail: 'Up to {{count}} children, each with their own profile',
    continue: 'Continue',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Progress stays in the account {{email}}.',
    unsent:
      'Some work on this phone has not reached the server. If you sign out now, it is lost. Connect to the internet first to keep it.',
    stay: 'Stay signed in',
  },
} as const;
