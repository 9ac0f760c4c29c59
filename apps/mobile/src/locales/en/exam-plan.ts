export const examPlan = {
  title: 'Exam plan',
  invite: 'Have an exam coming?',
  inviteDetail: 'Set the date, and get a day-by-day plan',
  examToday: 'Your exam is today. All the best!',
  examPast: 'Set your next exam date',
  daysLeft_one: '{{count}} day to your exam',
  daysLeft_other: '{{count}} days to your exam',
  topicsLeft_one: '{{count}} topic left to learn',
  topicsLeft_other: '{{count}} topics left to learn',
  allCovered: 'Every topic is covered. Now revise.',
  onTrack: 'On track',
  tooShort: 'Time is short',
  pace: {
    measured:
      'Planned at your own pace: about {{minutes, number}} minutes of lessons and questions a day.',
    assumed:
      'Planned at {{minutes, number}} minutes of lessons and questions a day, until we know your pace.',
  },
  shortfall_one:
    'There isn’t time for everything. The plan keeps the topics worth most marks and leaves {{count}} out. Covering it too would take {{minutes, number}} minutes a day.',
  shortfall_other:
    'There isn’t time for everything. The plan keeps the topics worth most marks and leaves {{count}} out. Covering them all would take {{minutes, number}} minutes a day.',
  leftOut: 'Left out for now',
  date: 'Exam date',
  chooseDate: 'Choose a date',
  explain:
    'We spread the topics you have left over the days, with mocks and revision near the end. Miss a day, and the plan rearranges itself.',
  today: 'Today',
  learn: 'Learn · {{subject}}',
  revise: 'Revise · {{subject}}',
  mock: 'Sit a mock test',
  mockDetail: '{{subject}}, against the clock',
  free: 'A free day',
  done: 'Done',
  moreDays: 'Show more days',
  whole: 'See the whole plan',
} as const;
