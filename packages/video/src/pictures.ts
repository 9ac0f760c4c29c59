export { drawContactSheet } from './contact-sheet';
export { renderPoster } from './poster';
