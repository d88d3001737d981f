import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { Label } from './objects';
import {
  CAMERA_HELPER_COLORS,
  type FigureColors,
  palette,
  PLAYER_COLORS,
} from './palette';
import { Scene } from './scenes';

/** Azimuths are measured from straight ahead of the player, and are negative on their right. */
const START_DEG = -30;
const END_DEG = 60;
const RADIUS = 126;

function getArcPoint(azimuthDeg: number, radius: number): string {
  const azimuth = (azimuthDeg * Math.PI) / 180;
  return `${radius * Math.sin(azimuth)} ${radius * Math.cos(azimuth)}`;
}

function getArcPath(fromDeg: number, toDeg: number, radius: number): string {
  const sweepFlag = fromDeg < toDeg ? 0 : 1;
  return `M${getArcPoint(fromDeg, radius)}A${radius} ${radius} 0 0 ${sweepFlag} ${getArcPoint(toDeg, radius)}`;
}

interface ArrowProps {
  fromDeg: number;
  toDeg: number;
  radius: number;
  color: string;
}

function Arrow({ fromDeg, toDeg, radius, color }: ArrowProps): ReactElement {
  const direction = Math.sign(toDeg - fromDeg);
  return (
    <G
      fill="none"
      stroke={color}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={getArcPath(fromDeg, toDeg, radius)} />
      <Path
        d="M-6-6L1 0L-6 6"
        transform={`rotate(${-toDeg}) translate(0 ${radius}) scale(${direction} 1)`}
      />
    </G>
  );
}

/** Seen from above, facing +y. */
function HeadAndShoulders({ colors }: { colors: FigureColors }): ReactElement {
  return (
    <>
      <Rect x={-31} y={-11} width={62} height={23} rx={11.5} fill={colors.sleeve} />
      <Ellipse rx={23} ry={13.5} cy={0.5} fill={colors.top} />
      <Path d="M-3.5 13L0 19L3.5 13Z" fill={colors.skinShade} />
      <Ellipse cy={2} rx={14.5} ry={3.5} fill={colors.skinShade} />
      <Ellipse cy={2.5} rx={11.5} ry={13} fill={colors.skin} />
      <Path
        d="M-12.5 4C-15-20 15-20 12.5 4Q10 12 0 10Q-10 12-12.5 4Z"
        fill={colors.hair}
      />
    </>
  );
}

/** The plan view: the player faces down the picture, so their right is on its left. */
export function ArcScene(): ReactElement {
  const colors = useColors();
  return (
    <Scene>
      <G transform="translate(146 46)">
        <Path
          d={`${getArcPath(START_DEG, END_DEG, RADIUS - 14)}L0 0Z`}
          fill={colors.primary}
          opacity={0.1}
        />
        <Path
          d={`M${getArcPoint(0, 26)}L${getArcPoint(0, 52)}M${getArcPoint(0, 74)}L${getArcPoint(0, RADIUS - 16)}`}
          stroke={colors.primary}
          strokeWidth={1.4}
          strokeDasharray="1 4"
          strokeLinecap="round"
        />
        <Label x={0} y={67}>
          1 metre
        </Label>
        <Arrow
          fromDeg={START_DEG + 18}
          toDeg={END_DEG}
          radius={RADIUS}
          color={colors.primary}
        />
        <Arrow
          fromDeg={END_DEG}
          toDeg={START_DEG + 18}
          radius={RADIUS + 18}
          color={palette.amber}
        />
        <Label x={56} y={94}>
          Pass 1
        </Label>
        <Label x={102} y={136}>
          Pass 2
        </Label>
        <HeadAndShoulders colors={PLAYER_COLORS} />
        <Circle
          cy={-12}
          r={6}
          fill={PLAYER_COLORS.hair}
          stroke={CAMERA_HELPER_COLORS.top}
        />
        <Label x={0} y={-25}>
          Player
        </Label>
        <G transform="translate(-56 14) rotate(-26)">
          <Rect x={-19} y={-6} width={38} height={10} rx={2} fill={palette.cover} />
          <Rect x={-16} y={-3.5} width={34} height={5} fill="#F1E8D4" />
          <Path d="M-15 5.5H15" stroke={palette.paper} strokeWidth={3} />
          <Path
            d="M-15 5.5H15"
            stroke={palette.ink}
            strokeWidth={3}
            strokeDasharray="6 6"
          />
        </G>
        <Label x={-94} y={12}>
          Book
        </Label>
        <G
          transform={`rotate(${-START_DEG}) translate(0 ${RADIUS + 26}) rotate(180) scale(0.9)`}
        >
          <Path
            d="M-24 4L-20 22L-8 34M24 4L20 22L8 34"
            fill="none"
            stroke={CAMERA_HELPER_COLORS.sleeve}
            strokeWidth={9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={-7} cy={35} r={4.5} fill={CAMERA_HELPER_COLORS.skin} />
          <Circle cx={7} cy={35} r={4.5} fill={CAMERA_HELPER_COLORS.skin} />
          <Rect
            x={-10}
            y={36}
            width={20}
            height={6}
            rx={2.5}
            fill={palette.ink}
            stroke={palette.metal}
          />
          <HeadAndShoulders colors={CAMERA_HELPER_COLORS} />
        </G>
        <Label x={-104} y={90}>
          Start here
        </Label>
        <Label x={132} y={48}>
          Turn back
        </Label>
      </G>
    </Scene>
  );
}
