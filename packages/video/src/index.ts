export { renderPoster } from './poster';
export { renderVideo } from './render';
export { VideoStore, type StoredVideo } from './store';
