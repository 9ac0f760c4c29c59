import { account } from './account';
import { areaModel } from './area-model';
import { array } from './array';
import { atom } from './atom';
import { barChart } from './bar-chart';
import { cards } from './cards';
import { circuit } from './circuit';
import { clock } from './clock';
import { columnSum } from './column-sum';
import { cycle } from './cycle';
import { drawing } from './drawing';
import { flow } from './flow';
import { forces } from './forces';
import { fraction } from './fraction';
import { geometry } from './geometry';
import { graph } from './graph';
import { histogram } from './histogram';
import { journal } from './journal';
import { lineChart } from './line-chart';
import { longDivision } from './long-division';
import { molecule } from './molecule';
import { money } from './money';
import { numberLine } from './number-line';
import { pictograph } from './pictograph';
import { pictures } from './pictures';
import { pieChart } from './pie-chart';
import { placeValue } from './place-value';
import { rays } from './rays';
import { refraction } from './refraction';
import { sentence } from './sentence';
import { sequence } from './sequence';
import { solid } from './solid';
import { table } from './table';
import { tenFrame } from './ten-frame';
import { timeline } from './timeline';
import { tree } from './tree';
import { venn } from './venn';

/** Every kind, by its name in YAML. Each has a section in docs/figures.md. */
export const KINDS = {
  account,
  'area-model': areaModel,
  array,
  atom,
  'bar-chart': barChart,
  cards,
  circuit,
  clock,
  'column-sum': columnSum,
  cycle,
  drawing,
  flow,
  forces,
  fraction,
  geometry,
  graph,
  histogram,
  journal,
  'line-chart': lineChart,
  'long-division': longDivision,
  molecule,
  money,
  'number-line': numberLine,
  pictograph,
  pictures,
  'pie-chart': pieChart,
  'place-value': placeValue,
  rays,
  refraction,
  sentence,
  sequence,
  solid,
  table,
  'ten-frame': tenFrame,
  timeline,
  tree,
  venn,
};
