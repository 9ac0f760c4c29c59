import type { Avatar as Animal } from '@study/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { radius } from '@/theme';
import { paint } from '@/theme/art';

const line = { fill: 'none', stroke: paint.ink, strokeWidth: 2.5, strokeLinecap: 'round' } as const;

/** Draws the left half of a face, and its mirror image. */
function Both({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <G transform="translate(100 0) scale(-1 1)">{children}</G>
    </>
  );
}

function Eyes({ x = 38, y }: { x?: number; y: number }): ReactNode {
  return [x, 100 - x].map((cx) => (
    <G key={cx}>
      <Circle cx={cx} cy={y} r={4.2} fill={paint.ink} />
      <Circle cx={cx + 1.4} cy={y - 1.4} r={1.4} fill={paint.white} />
    </G>
  ));
}

const FACES: Record<Animal, { ground: string; face: ReactNode }> = {
  tiger: {
    ground: paint.sunTint,
    face: (
      <>
        <Both>
          <Circle cx={25} cy={29} r={11} fill={paint.tiger} />
          <Circle cx={25} cy={29} r={5.5} fill={paint.monkeyFace} />
        </Both>
        <Ellipse cx={50} cy={55} rx={35} ry={31} fill={paint.tiger} />
        <Ellipse cx={50} cy={69} rx={17} ry={13} fill={paint.white} />
        <Both>
          <Path
            d="M15.5 50l12 4-12.5 3ZM17 64l11 0-8 6ZM50 24h-4l4 15ZM36 26.5l6 9-1-10.5Z"
            fill={paint.ink}
          />
          <Path d="M50 66v3q-3 6-8 2" {...line} />
        </Both>
        <Path d="M44 61q6-3 12 0-2 6-6 6t-6-6Z" fill={paint.coral} />
        <Eyes x={37} y={50} />
      </>
    ),
  },
  elephant: {
    ground: paint.skyTint,
    face: (
      <>
        <Both>
          <Ellipse cx={24} cy={48} rx={17} ry={22} fill={paint.elephantDark} />
          <Ellipse cx={23} cy={49} rx={10} ry={14} fill={paint.rose} />
        </Both>
        <Circle cx={50} cy={48} r={26} fill={paint.elephant} />
        <Both>
          <Path d="M39 65q-4 6-2 13 6-3 7-10Z" fill={paint.white} />
        </Both>
        <Path d="M50 60v17q1 11 13 6" {...line} stroke={paint.elephant} strokeWidth={13} />
        <Path d="M46 60q4 2 8 0M46 66q4 2 8 0" {...line} stroke={paint.elephantDark} />
        <Eyes x={39} y={47} />
      </>
    ),
  },
  peacock: {
    ground: paint.grassTint,
    face: (
      <>
        {[-84, -42, 0, 42, 84].map((angle) => (
          <G key={angle} transform={`rotate(${angle} 50 60)`}>
            <Ellipse cx={50} cy={35} rx={12} ry={21} fill={paint.featherDark} />
            <Circle cx={50} cy={25} r={6.5} fill={paint.sun} />
            <Circle cx={50} cy={26} r={3.5} fill={paint.peacock} />
          </G>
        ))}
        <Path d="M38 70h24q0 18 10 30H28q10-12 10-30Z" fill={paint.peacock} />
        <Circle cx={50} cy={60} r={21} fill={paint.peacock} />
        <Both>
          <Circle cx={41} cy={57} r={7} fill={paint.white} />
        </Both>
        <Path d="M44 66q6-4 12 0l-6 10Z" fill={paint.sun} />
        <Eyes x={41.5} y={57} />
      </>
    ),
  },
  monkey: {
    ground: paint.peach,
    face: (
      <>
        <Both>
          <Circle cx={19} cy={53} r={11} fill={paint.monkey} />
          <Circle cx={19} cy={53} r={6} fill={paint.monkeyFace} />
        </Both>
        <Circle cx={50} cy={52} r={31} fill={paint.monkey} />
        <Path d="M42 24q0-9 8-10l-1 5q4-4 9-3l-3 8Z" fill={paint.monkey} />
        <Both>
          <Circle cx={40} cy={48} r={13} fill={paint.monkeyFace} />
        </Both>
        <Ellipse cx={50} cy={64} rx={22} ry={15} fill={paint.monkeyFace} />
        <Path d="M47 58v1M53 58v1M40 66q10 9 20 0" {...line} />
        <Eyes x={40} y={48} />
      </>
    ),
  },
  turtle: {
    ground: paint.skyLight,
    face: (
      <>
        <Path d="M6 100Q4 46 50 46t44 54Z" fill={paint.forest} />
        <Both>
          <Path
            d="M11 76l15 4 7 12-5 9M26 80l5-12"
            {...line}
            stroke={paint.featherDark}
            strokeWidth={3}
          />
        </Both>
        <Ellipse cx={50} cy={92} rx={15} ry={24} fill={paint.sunTint} />
        <Ellipse cx={50} cy={48} rx={27} ry={25} fill={paint.featherLight} />
        <Both>
          <Circle cx={32} cy={56} r={4} fill={paint.rose} />
          <Circle cx={45} cy={30} r={2.5} fill={paint.grass} />
        </Both>
        <Path d="M42 57q8 8 16 0" {...line} />
        <Eyes y={46} />
      </>
    ),
  },
  rabbit: {
    ground: paint.rose,
    face: (
      <>
        <Both>
          <G transform="rotate(-10 38 45)">
            <Ellipse cx={38} cy={29} rx={9} ry={21} fill={paint.white} />
            <Ellipse cx={38} cy={29} rx={4} ry={14} fill={paint.rose} />
          </G>
        </Both>
        <Ellipse cx={50} cy={64} rx={29} ry={25} fill={paint.white} />
        <Both>
          <Circle cx={30} cy={70} r={4.5} fill={paint.coralTint} />
          <Path d="M50 68v3q-3 6-7 2" {...line} />
        </Both>
        <Ellipse cx={50} cy={67} rx={4} ry={3} fill={paint.coral} />
        <Eyes y={60} />
      </>
    ),
  },
};

export function Avatar({ animal, size = 48 }: { animal: Animal; size?: number }): ReactNode {
  const { ground, face } = FACES[animal];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        overflow: 'hidden',
        backgroundColor: ground,
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {face}
      </Svg>
    </View>
  );
}
