import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';
import { useColors } from '../../../theme';
import { palette } from './palette';

const COLUMN_COUNT = 5;
const ROW_COUNT = 7;
const SQUARE_SIZE = 6;
const TAPE_TRANSFORMS = ['scale(1 1)', 'scale(-1 1)', 'scale(1 -1)', 'scale(-1 -1)'];

const BOARD_PATTERN = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
  const x = ((index % COLUMN_COUNT) - COLUMN_COUNT / 2) * SQUARE_SIZE;
  const y = (Math.floor(index / COLUMN_COUNT) - ROW_COUNT / 2) * SQUARE_SIZE;
  return index % 2 === 0 ? `M${x} ${y}h6v6h-6z` : `M${x + 1.8} ${y + 1.8}h2.4v2.4h-2.4z`;
}).join('');

export interface TransformProps {
  transform?: string;
}

/** The cut-out board, 36 by 48 and centred on the origin. */
export function Board({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-18} y={-24} width={36} height={48} rx={1} fill={palette.paper} />
      <Path d={BOARD_PATTERN} fill={palette.ink} />
    </G>
  );
}

/** The book with the board taped to it, 50 by 62 and centred on the origin. */
export function Book({ transform }: TransformProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-26} y={-31} width={50} height={62} rx={3} fill={palette.cover} />
      <Path d="M-22-31v62h-1a3 3 0 0 1-3-3v-56a3 3 0 0 1 3-3z" fill={palette.spine} />
      <Board />
      {TAPE_TRANSFORMS.map((mirror) => (
        <Path
          key={mirror}
          d="M13 26l7.5-7.5 3 3-7.5 7.5z"
          fill={palette.tape}
          transform={mirror}
        />
      ))}
    </G>
  );
}

interface LabelProps {
  x: number;
  y: number;
  children: string;
}

/** Centred on `x`, with its baseline at `y`. */
export function Label({ x, y, children }: LabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fill={useColors().primary}
      fontFamily="System"
      fontSize={12}
      fontWeight="600"
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
