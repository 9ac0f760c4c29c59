export const kit = {
  connection: {
    offline: 'You’re offline. What’s saved still works.',
    unreachable: 'Can’t reach the server. We’ll keep trying.',
  },
  needsConnection: 'This needs a connection',
  didNotLoad: 'That didn’t load',
  crash: {
    title: 'Oops!',
    what: 'This page stopped working',
    next: 'What you saved is safe. Try again, or go back.',
  },
  discardTitle: 'Leave without saving?',
  discard: 'Leave',
  keepEditing: 'Keep editing',
  watched: 'Watched',
  clearDate: 'Clear the date',
  tabs: { Home: 'Home', Subjects: 'Subjects', Mocks: 'Mock tests' },
} as const;
