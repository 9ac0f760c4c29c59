export const photos = {
  take: 'Take photo',
  choose: 'From gallery',
  photo: 'Photo {{number, number}}',
  open: 'Enlarge photo {{number, number}}',
  remove: 'Remove photo {{number, number}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  unsent: 'Photo {{number, number}} is waiting to be sent',
  sent: 'Photo {{number, number}} sent',
  refused: 'Photo {{number, number}} couldn’t be read. Take it again.',
  cameraRefused:
    'The camera is off for this app. You can type your answer, pick from the gallery, or allow the camera in Settings.',
  failed: 'That photo couldn’t be added. Try again, or type your answer.',
  full: 'An answer can have {{count, number}} photos. Remove one to add another.',
} as const;
