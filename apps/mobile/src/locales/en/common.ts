export const common = {
  appName: 'Mitthu',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  tryAgain: 'Try again',
  loading: 'Loading',
  failed: 'Something went wrong. Please try again.',
  unreachable: 'We couldn’t reach the server. Check your connection and try again.',
  comingSoon: 'Lessons for this class are coming soon',
  minutes: '{{count}} min',
  percent: '{{value, number}}%',
} as const;
