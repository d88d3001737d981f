import { type ReactElement, useId } from 'react';
import {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

const EBONY = '#2A211C';
const SOUND_HOLE = '#2A1608';
const BODY_OUTLINE =
  'M0-62C24-62 42-50 42-27C42-15 36-10 38-1C28-1 26 9 26 18C26 30 32 39 44 38C42 48 52 56 52 76C52 102 28 116 0 116C-28 116-52 102-52 76C-52 56-42 48-44 38C-32 39-26 30-26 18C-26 9-28-1-38-1C-36-10-42-15-42-27C-42-50-24-62 0-62Z';
const STRINGS =
  'M-3.4-130L-7.5 36L-6 60M-1.1-130L-2.5 36L-2 60M1.1-130L2.5 36L2 60M3.4-130L7.5 36L6 60';
const MIRROR_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];

/** An SVG group spanning x from -52 to 52 and y from -174 (scroll) to 116 (end button). */
export function Violin({ transform }: { transform: string }): ReactElement {
  const varnishId = useId();
  return (
    <G transform={transform}>
      <Defs>
        <RadialGradient id={varnishId} cx="42%" cy="55%" r="75%">
          <Stop offset={0} stopColor="#EDA456" />
          <Stop offset={0.6} stopColor="#C9722A" />
          <Stop offset={1} stopColor="#8C4212" />
        </RadialGradient>
      </Defs>
      <Path d={BODY_OUTLINE} fill="#000000" opacity={0.16} transform="translate(5 3)" />
      <Path
        d={BODY_OUTLINE}
        fill={`url(#${varnishId})`}
        stroke="#6E330D"
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {MIRROR_TRANSFORMS.map((mirror) => (
        <G key={mirror} transform={mirror}>
          <Path d="M5-152h9M5-140h9" stroke={EBONY} strokeWidth={2.5} />
          <Ellipse cx={16} cy={-152} rx={3.4} ry={4.4} fill={EBONY} />
          <Ellipse cx={16} cy={-140} rx={3.4} ry={4.4} fill={EBONY} />
          <Path
            d="M13 17C20 10 18 30 20 38S22 60 29 55"
            fill="none"
            stroke={SOUND_HOLE}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
          <Circle cx={12.5} cy={19} r={2.3} fill={SOUND_HOLE} />
          <Circle cx={29} cy={53} r={2.8} fill={SOUND_HOLE} />
        </G>
      ))}
      <Rect x={-6} y={-164} width={12} height={36} rx={4} fill="#A9571B" />
      <Ellipse
        cy={-166}
        rx={9}
        ry={8}
        fill="#C9722A"
        stroke="#7A3A10"
        strokeWidth={1.2}
      />
      <Path d="M-5-130H5L9 8H-9ZM-9 58Q0 54 9 58L3 108H-3Z" fill={EBONY} />
      <Rect x={-11} y={35} width={22} height={3.4} rx={1.5} fill="#F6DFB8" />
      <Path d={STRINGS} stroke="#F3E9D8" strokeWidth={0.55} fill="none" />
      <Ellipse
        cx={-22}
        cy={100}
        rx={17}
        ry={11}
        fill={EBONY}
        transform="rotate(20 -22 100)"
      />
    </G>
  );
}
