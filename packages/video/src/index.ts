// Quick to load: the canvas and TeX stay in the render process and in `./pictures`.
export { renderApart } from './render-apart';
export { videoIdOf, VideoStore, type StoredVideo } from './store';
