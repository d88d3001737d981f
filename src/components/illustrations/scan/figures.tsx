/** People, drawn with the base of the neck at the origin. A standing figure ends at y = 214. */
import { type ReactElement, type ReactNode, useId } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';
import type { TransformProps } from './objects';
import {
  BOOK_HELPER_COLORS,
  CAMERA_HELPER_COLORS,
  type FigureColors,
  palette,
  PLAYER_COLORS,
} from './palette';

const TORSO =
  'M-9-3C-15 2-27 3-32 7C-38 12-29 36-25 58C-24 68-27 80-27 90Q0 96 27 90C27 80 24 68 25 58C29 36 38 12 32 7C27 3 15 2 9-3Q0 9-9-3Z';
const TOP_PATTERN = Array.from({ length: 9 }, (_, rowIndex) =>
  Array.from({ length: 7 }, (__, columnIndex) => {
    const x = columnIndex * 11 - 33 + (rowIndex % 2) * 5.5;
    return `M${x} ${rowIndex * 10 + 2}l2 2.8-2 2.8-2-2.8z`;
  }).join('')
).join('');
const SIDE_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)'];

interface PartProps {
  colors: FigureColors;
}

function Limb({
  d,
  color,
  width,
}: {
  d: string;
  color: string;
  width: number;
}): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function BothSides({ children }: { children: ReactNode }): ReactElement[] {
  return SIDE_TRANSFORMS.map((transform) => (
    <G key={transform} transform={transform}>
      {children}
    </G>
  ));
}

function Head({
  colors,
  hairOutline,
}: PartProps & { hairOutline: string }): ReactElement {
  return (
    <>
      <Path d="M-6.5-18V-6L-11-2Q0 14 11-2L6.5-6V-18Z" fill={colors.skin} />
      <Path d="M-6.5-18V-11Q0-5 6.5-11V-18Z" fill={colors.skinShade} />
      <BothSides>
        <Ellipse cx={16} cy={-29} rx={3} ry={4.2} fill={colors.skinShade} />
      </BothSides>
      <Path
        d="M-16-33C-16-55 16-55 16-33C16-20 9-11 0-11S-16-20-16-33Z"
        fill={colors.skin}
      />
      <Path d={hairOutline} fill={colors.hair} />
      <BothSides>
        <Ellipse cx={6.2} cy={-29.5} rx={1.4} ry={1.7} fill={palette.ink} />
        <Circle cx={9.5} cy={-23.5} r={2.8} fill={palette.cover} opacity={0.14} />
        <Limb d="M3.8-34Q6.4-35.6 9-34" color={colors.hair} width={1} />
      </BothSides>
      <Limb d="M-1.4-24.4Q0-23.2 1.4-24.4" color={colors.skinShade} width={1.1} />
      <Limb d="M-4-19.6Q0-16.4 4-19.6" color={palette.cover} width={1.2} />
    </>
  );
}

function StandingLegs({ colors }: PartProps): ReactElement {
  return (
    <>
      <Ellipse cy={213} rx={44} ry={7} fill={palette.shadow} />
      <BothSides>
        <Path d="M6 202h13c2 5 9 6 9 12H5z" fill={palette.woodShade} />
        <Path d="M-1 86H27C28 120 22 160 20 204H5L1 116H-1Z" fill={colors.trousers} />
      </BothSides>
    </>
  );
}

/** The feet end at y = 174. */
function SeatedLegs({ colors }: PartProps): ReactElement {
  return (
    <>
      <Ellipse cy={173} rx={52} ry={7} fill={palette.shadow} />
      <BothSides>
        <Limb d="M31 110L40 168" color={palette.woodShade} width={5} />
        <Limb d="M0 146H36" color={palette.woodShade} width={4} />
      </BothSides>
      <Rect x={-40} y={102} width={80} height={10} rx={5} fill={palette.wood} />
      <BothSides>
        <Path d="M9 162h13c2 5 9 6 9 12H8z" fill={palette.woodShade} />
        <Path
          d="M-1 86H27C31 94 32 104 30 116L23 164H8L5 112Q4 104-1 104Z"
          fill={colors.trousers}
        />
      </BothSides>
    </>
  );
}

interface PlayerProps extends TransformProps {
  isSeated?: boolean;
}

/** Faces the viewer, with hair tied up and a fitted, patterned top. */
export function Player({ transform, isSeated = false }: PlayerProps): ReactElement {
  const colors = PLAYER_COLORS;
  const clipId = useId();
  const Legs = isSeated ? SeatedLegs : StandingLegs;
  const [wristX, wristY] = isSeated ? [24, 88] : [38, 88];
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={TORSO} />
        </ClipPath>
      </Defs>
      <Legs colors={colors} />
      <Circle cy={-55} r={8.5} fill={colors.hair} />
      <Head
        colors={colors}
        hairOutline="M-16.4-29C-23-60 23-60 16.4-29C15-37 10-41 3-44C-3-39-13-38-16.4-29Z"
      />
      <Limb d="M-5.5-51.6Q0-53.4 5.5-51.6" color={CAMERA_HELPER_COLORS.top} width={2.6} />
      <Path d={TORSO} fill={colors.top} />
      <Path d={TOP_PATTERN} fill="#FBEEDD" clipPath={`url(#${clipId})`} />
      <BothSides>
        <Ellipse
          cx={wristX - (isSeated ? 3 : 0)}
          cy={wristY + 8}
          rx={5.2}
          ry={7.5}
          fill={colors.skin}
        />
        <Limb
          d={`M30 12.5Q35 24 37 54L${wristX} ${wristY - 2}`}
          color={colors.sleeve}
          width={12}
        />
      </BothSides>
    </G>
  );
}

/** Faces the viewer and holds `children`, centred on (56, -4), by the edges. */
export function BookHelper({
  transform,
  children,
}: TransformProps & { children: ReactNode }): ReactElement {
  const colors = BOOK_HELPER_COLORS;
  return (
    <G transform={transform}>
      <StandingLegs colors={colors} />
      <Head
        colors={colors}
        hairOutline="M-16.4-29C-22-42-18-52-9-52C-4-57 8-56 11-51C20-50 20-40 16.4-29L13-39Q0-45-13-39Z"
      />
      <Limb d="M30 13L48 56L70 36" color={colors.sleeve} width={12} />
      <Path d={TORSO} fill={colors.top} />
      <Limb d="M-30 13Q-34 34-22 54L26 34" color={colors.sleeve} width={12} />
      <G transform="translate(56 -4)">{children}</G>
      <Ellipse
        cx={35}
        cy={30}
        rx={7.5}
        ry={5.2}
        fill={colors.skin}
        transform="rotate(-24 35 30)"
      />
      <Ellipse
        cx={74}
        cy={30}
        rx={7.5}
        ry={5.2}
        fill={colors.skin}
        transform="rotate(-44 74 30)"
      />
    </G>
  );
}

/** In profile, walking and holding the phone out to the left, at (-62, -14). */
export function CameraHelper({ transform }: TransformProps): ReactElement {
  const colors = CAMERA_HELPER_COLORS;
  return (
    <G transform={transform}>
      <Ellipse cx={-4} cy={213} rx={48} ry={7} fill={palette.shadow} />
      <Path
        d="M-22 201h14l1 13h-30c0-7 12-7 15-13zM13 201h14l2 13H-1c0-7 11-7 14-13z"
        fill={palette.woodShade}
      />
      <Path
        d="M-18 86H19C22 100 17 122 18 146L28 203H12L0 150L-1 132L-6 152L-7 203H-23L-25 146Z"
        fill={colors.trousers}
      />
      <Limb d="M-4 16L-34 36L-54 8" color={colors.top} width={11} />
      <Path d="M-6-16H8L9 2H-7Z" fill={colors.skinShade} />
      <Path
        d="M-8-1Q2 1 10-5C24 6 20 36 16 58C16 70 20 80 20 90Q0 95-19 90C-18 62-24 26-8-1Z"
        fill={colors.top}
      />
      <Path
        d="M-16-36C-14-54 16-54 16-32C16-20 4-11-8-11C-14-11-16-16-16-23L-19.5-25Z"
        fill={colors.skin}
      />
      <Path
        d="M-17-38C-22-50-6-56 4-53C22-51 22-28 10-17C8-22 7-26 2-30L-2-38Q-10-41-17-38Z"
        fill={colors.hair}
      />
      <Ellipse cx={3} cy={-28} rx={3} ry={4.2} fill={colors.skinShade} />
      <Ellipse cx={-10.5} cy={-30.5} rx={1.3} ry={1.7} fill={palette.ink} />
      <Limb d="M-15-19.5Q-12-18-9.5-20" color={palette.cover} width={1.2} />
      <Rect
        x={-69}
        y={-29}
        width={15}
        height={30}
        rx={3.5}
        fill={palette.ink}
        stroke={palette.metal}
      />
      <Rect x={-66.5} y={-26} width={10.5} height={24} rx={1.5} fill="#BFE6DF" />
      <Limb d="M2 14L-22 48L-52 14" color={colors.sleeve} width={12} />
      <Ellipse
        cx={-58}
        cy={4}
        rx={5.6}
        ry={8}
        fill={colors.skin}
        transform="rotate(-30 -58 4)"
      />
    </G>
  );
}
