export { finishQuestion, typeset } from './finish';
export { renderImage, type ImageSource, type NamedImage } from './images';
