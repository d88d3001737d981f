import type { ReactElement, ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { Board, Book } from './objects';
import { palette } from './palette';

function Tile({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox="-40 -40 80 80" width="100%" height="100%">
      {children}
    </Svg>
  );
}

export function PrintIllustration(): ReactElement {
  return (
    <Tile>
      <Rect
        x={-16}
        y={-29}
        width={32}
        height={18}
        rx={2}
        fill={palette.paper}
        stroke={palette.paperEdge}
      />
      <Rect x={-28} y={-18} width={56} height={30} rx={7} fill="#3B9488" />
      <Circle cx={20} cy={-11} r={2} fill={palette.tape} />
      <Rect x={-21} y={-4} width={42} height={5} rx={2.5} fill="#14564F" />
      <Rect
        x={-16}
        y={-2}
        width={32}
        height={33}
        rx={2}
        fill={palette.paper}
        stroke={palette.paperEdge}
      />
      <Board transform="translate(0 14.5) scale(0.62)" />
    </Tile>
  );
}

export function RulerIllustration(): ReactElement {
  return (
    <Tile>
      <G transform="rotate(-12)">
        <Rect
          x={-28}
          y={-24}
          width={56}
          height={44}
          rx={3}
          fill={palette.paper}
          stroke={palette.paperEdge}
        />
        <Path
          d="M-20-9h40M-20-14v10M20-14v10"
          stroke={palette.ink}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Rect x={-26} y={0} width={59} height={17} rx={2.5} fill={palette.tape} />
        <Path
          d="M-20 0v9M-15 0v5M-10 0v5M-5 0v5M0 0v9M5 0v5M10 0v5M15 0v5M20 0v9M25 0v5"
          stroke={palette.spine}
          strokeWidth={1.3}
        />
      </G>
    </Tile>
  );
}

export function CutIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Tile>
      <G transform="translate(-6 -1)">
        <Board />
        <Rect
          x={-22}
          y={-28}
          width={44}
          height={56}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.6}
          strokeDasharray="4 3"
        />
      </G>
      <G transform="translate(17 12) rotate(-6)" fill="none" strokeLinecap="round">
        <Path d="M-7-16L4 8M7-16L-4 8" stroke={palette.metal} strokeWidth={3.4} />
        <Circle
          cx={-6.5}
          cy={13}
          r={5}
          stroke={colors.primary}
          strokeWidth={3}
          fill={colors.accentSoft}
        />
        <Circle cx={6.5} cy={13} r={5} stroke={colors.primary} strokeWidth={3} />
      </G>
    </Tile>
  );
}

export function TapeIllustration(): ReactElement {
  return (
    <Tile>
      <Book transform="translate(1 0)" />
    </Tile>
  );
}
