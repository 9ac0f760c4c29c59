export { font, type Canvas2D, type FontWeight } from './fonts';
export { typesetFormula, type Formula, type MmlNode } from './formula';
export { drawPicture, pictureProblem } from './pictures';
export { layoutText, type TextLayout, type TextStyle } from './text';
