export { AnswerPhoto } from './AnswerPhoto';
export { PhotoAttachments } from './PhotoAttachments';
export { sendPhotos, useUploads } from './uploads';
