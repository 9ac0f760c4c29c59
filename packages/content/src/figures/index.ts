export {
  figureProblems,
  figureSchema,
  layoutFigure,
  type Figure,
  type FigureLayout,
} from './figure';
export type { FigureState } from './paint';
