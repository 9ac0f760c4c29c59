export const topic = {
  tabs: { videos: 'Videos', notes: 'Notes', tips: 'Tips & Formulae', practice: 'Practice' },
  start: 'Start here',
  continue: 'Continue watching',
  lessons: 'Lessons',
  noVideosDetail: 'Until then, try the notes or some practice.',
  noNotes: { notes: 'No notes here yet', tips: 'No tips or formulae here yet' },
  noNotesDetail: 'Watch a lesson or try some practice instead.',
  kinds: { tip: 'Tip', formula: 'Formula' },
} as const;
