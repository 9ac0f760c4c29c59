export const editor = {
  title: 'Publish the library',
  intro:
    'Children see a lesson once it is published. Run these in the project’s folder on the server.',
  steps: {
    check: { title: 'Check the files', detail: 'Each error names its file and line.' },
    publish: {
      title: 'Publish',
      detail: 'Publishing again updates in place, and keeps every child’s history.',
    },
    render: {
      title: 'Render the videos ahead',
      detail: 'Optional. Otherwise a video is made when it is first needed.',
    },
  },
} as const;
