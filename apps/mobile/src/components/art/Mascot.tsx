import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { paint } from '@/theme/art';

interface Pose {
  /** Where the pupils look, or how the closed eyes curve. */
  eyes: readonly [x: number, y: number] | 'smiling' | 'shut';
  /** How far each wing is raised, in degrees. */
  wings: readonly [left: number, right: number];
  tilt: number;
  isTalking?: boolean;
  prop?: ReactNode;
}

const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}Z`;

const POSES = {
  hello: { eyes: [0, 0], wings: [128, 4], tilt: 4, isTalking: true },
  happy: { eyes: [0, 0], wings: [8, 8], tilt: 0 },
  cheer: {
    eyes: 'smiling',
    wings: [135, 135],
    tilt: 0,
    isTalking: true,
    prop: (
      <Path d={sparkle(28, 36, 16) + sparkle(174, 30, 13) + sparkle(152, 11, 8)} fill={paint.sun} />
    ),
  },
  thinking: {
    eyes: [4, -4],
    wings: [4, -62],
    tilt: -5,
    prop: (
      <Path
        d="M162 22c0-14 22-14 22-1 0 8-11 8-11 17m0 11v.1"
        {...stroke}
        stroke={paint.plum}
        strokeWidth={6}
      />
    ),
  },
  oops: {
    eyes: [0, 2],
    wings: [48, 48],
    tilt: -6,
    prop: <Path d="M62 50l18-7M138 50l-18-7" {...stroke} stroke={paint.forest} strokeWidth={4} />,
  },
  sleepy: {
    eyes: 'shut',
    wings: [-8, -8],
    tilt: 6,
    prop: (
      <Path
        d="M142 22h10l-10 12h10M160 8h16l-16 18h16"
        {...stroke}
        stroke={paint.plum}
        strokeWidth={4}
      />
    ),
  },
  reading: {
    eyes: [0, 4],
    wings: [-18, -18],
    tilt: 0,
    prop: (
      <G>
        <Path d="M100 134q-18-12-38-9v10h76v-10q-20-3-38 9Z" fill={paint.white} />
        <Path d="M100 140q-20-11-43-9v37q23-2 43 9Z" fill={paint.plum} />
        <Path d="M100 140q20-11 43-9v37q-23-2-43 9Z" fill={paint.plumDeep} />
        <Path d={sparkle(122, 152, 10)} fill={paint.sun} />
      </G>
    ),
  },
} satisfies Record<string, Pose>;

export type Mood = keyof typeof POSES;

function Eye({ x, eyes }: { x: number; eyes: Pose['eyes'] }): ReactNode {
  if (typeof eyes === 'string') {
    const curve = eyes === 'smiling' ? `M${x - 10} 73q10-15 20 0` : `M${x - 10} 69q10 11 20 0`;
    return <Path d={curve} {...stroke} stroke={paint.ink} strokeWidth={5} />;
  }
  const [right, down] = eyes;
  return (
    <G>
      <Circle cx={x} cy={68} r={15} fill={paint.white} />
      <Circle cx={x + right} cy={68 + down} r={9.5} fill={paint.ink} />
      <Circle cx={x + right + 3.5} cy={64.5 + down} r={3.2} fill={paint.white} />
    </G>
  );
}

function Wing({ raised }: { raised: number }): ReactNode {
  return (
    <Path
      transform={`translate(49 121) rotate(${raised})`}
      d="M0-4C-19 0-21 32-2 52 15 38 19 2 0-4Z"
      fill={paint.featherDark}
    />
  );
}

/** Mitthu, a ring-necked parakeet. */
export function Mascot({ mood = 'happy', size = 120 }: { mood?: Mood; size?: number }): ReactNode {
  const { eyes, wings, tilt, isTalking, prop }: Pose = POSES[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path d="M120 152q42 12 76-2-16 32-80 30Z" fill={paint.teal} />
        <Path d="M118 164q38 18 68 18-32 16-76-2Z" fill={paint.featherDark} />
        <Path
          d="M83 176v12m-8 2 8-2 8 2M117 176v12m-8 2 8-2 8 2"
          {...stroke}
          stroke={paint.tiger}
          strokeWidth={7}
        />
        <G transform={`rotate(${tilt} 100 170)`}>
          <Path
            d="M98 28Q80 22 82 8q16 2 20 16Q104 10 118 10q0 14-14 18Z"
            fill={paint.featherDark}
          />
          <Path
            d="M100 22C62 22 42 52 42 86c0 14-3 26-3 42 0 36 27 54 61 54s61-18 61-54c0-16-3-28-3-42 0-34-20-64-58-64Z"
            fill={paint.feather}
          />
          <Ellipse cx={100} cy={154} rx={36} ry={26} fill={paint.featherLight} />
          <Path d="M40.9 106Q100 132 159.1 106l.9 7Q100 140 40 113Z" fill={paint.rose} />
          <Path d="M41.1 104Q100 128 158.9 104l.3 3Q100 133 40.8 107Z" fill={paint.forest} />
          <Wing raised={wings[0]} />
          <G transform="translate(200 0) scale(-1 1)">
            <Wing raised={wings[1]} />
          </G>
          <Eye x={73} eyes={eyes} />
          <Eye x={127} eyes={eyes} />
          <Ellipse cx={61} cy={90} rx={8} ry={5} fill={paint.featherLight} />
          <Ellipse cx={139} cy={90} rx={8} ry={5} fill={paint.featherLight} />
          <Ellipse cx={100} cy={isTalking ? 98 : 93} rx={11} ry={10} fill={paint.beakDark} />
          <Path d="M85 82q0-13 15-13t15 13q-1 12-15 23-14-11-15-23Z" fill={paint.beak} />
          <Path d="M92 80q1-5 6-5" {...stroke} stroke={paint.peach} strokeWidth={3} />
          {prop}
        </G>
      </Svg>
    </View>
  );
}
