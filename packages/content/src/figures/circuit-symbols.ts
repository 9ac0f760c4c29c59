import { PALETTE } from '@study/shared';
import { TONES } from './colours';
import { circle } from './paths';
import { ORIGIN } from './plane';
import { area, arrow, label, line, spot, stroke, TEXT, tinted, type Shapes } from './shapes';

/** Each symbol is centred on the origin and joins the wire this far to either side. */
export const LEAD = 24;

const leads = (gap: number): Shapes => stroke(`M${-LEAD} 0H${-gap}M${gap} 0H${LEAD}`);
const plates = (x: number): Shapes => [
  stroke(`M${x - 4} -14v28`),
  stroke(`M${x + 4} -7v14`, { width: 4 }),
];
const zigzag = stroke('M-24 0h6l3 -7l6 14l6 -14l6 14l6 -14l6 14l3 -7h6', {
  stroke: TONES.orange.line,
});
const contacts = [leads(13), spot([-13, 0], undefined, 2.5), spot([13, 0], undefined, 2.5)];
const plus = (x: number): Shapes =>
  stroke(`M${x - 3} -11h6m-3 -3v6`, { stroke: TONES.red.line, width: 1.5 });
const meter = (letter: string): Shapes => [
  leads(14),
  area(circle(ORIGIN, 14), tinted(TONES.blue)),
  label(letter, ORIGIN, { weight: 'bold', size: TEXT.small }),
];
const bulb = (fill: string): Shapes => [
  leads(13),
  area(circle(ORIGIN, 13), { fill, stroke: PALETTE.ink }),
  stroke('M-9 -9L9 9M-9 9L9 -9'),
];

export const SYMBOLS = {
  cell: [leads(4), plates(0), plus(-13)],
  battery: [leads(12), plates(-8), stroke('M-4 0H4'), plates(8), plus(-20)],
  ac: [leads(14), area(circle(ORIGIN, 14), tinted(TONES.yellow)), stroke('M-8 0q4 -10 8 0t8 0')],
  resistor: zigzag,
  rheostat: [zigzag, arrow([-14, 14], [16, -16], { width: 1.5 })],
  bulb: bulb(PALETTE.white),
  'lit-bulb': [area(circle(ORIGIN, 18), { fill: PALETTE.sun, opacity: 0.35 }), bulb(PALETTE.sun)],
  switch: [
    contacts,
    line(
      [
        [-13, 0],
        [13, -2],
      ],
      { width: 3 },
    ),
  ],
  'open-switch': [
    contacts,
    line(
      [
        [-13, 0],
        [10, -14],
      ],
      { width: 3 },
    ),
  ],
  ammeter: meter('A'),
  voltmeter: meter('V'),
  galvanometer: meter('G'),
  capacitor: [leads(4), stroke('M-4 -13v26M4 -13v26', { width: 3 })],
  inductor: stroke(`M-24 0h4${'a5 8 0 0 1 10 0'.repeat(4)}h4`),
  diode: [leads(8), area('M-8 -10L8 0L-8 10Z', tinted(TONES.purple)), stroke('M8 -10v20')],
  fuse: [area('M-15 -6h30v12h-30Z', tinted(TONES.grey)), leads(0)],
  wire: leads(0),
  'current-right': line(
    [
      [-LEAD, 0],
      [LEAD, 0],
    ],
    { arrow: 'middle' },
  ),
  'current-left': line(
    [
      [LEAD, 0],
      [-LEAD, 0],
    ],
    { arrow: 'middle' },
  ),
} satisfies Record<string, Shapes>;

export type SymbolName = keyof typeof SYMBOLS;
