export const kit = {
  connection: {
    offline: 'You’re offline. Saved lessons and practice still work.',
    unreachable: 'Can’t reach the server. Saved work is safe.',
  },
  needsConnection: 'This needs a connection',
  didNotLoad: 'That didn’t load',
  watched: 'Watched',
  clearDate: 'Clear the date',
  tabs: { Home: 'Home', Subjects: 'Subjects', Mocks: 'Mock tests' },
} as const;
