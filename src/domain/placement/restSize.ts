import type { Order } from '../order';

export interface RestSize {
  lengthMm: number;
  widthMm: number;
  thicknessMm: number;
}

/** Published widths from 4/4 to 1/4; the smaller sizes are estimates. */
const VIOLIN_LOWER_BOUT_MM: Record<string, number> = {
  '4/4': 206,
  '7/8': 200,
  '3/4': 195,
  '1/2': 182,
  '1/4': 163,
  '1/8': 150,
  '1/10': 138,
  '1/16': 132,
  '1/32': 121,
};
/** An estimate. A viola's size is its body length in inches. */
const VIOLA_LOWER_BOUT_PER_BODY_LENGTH = 0.58;
const MM_PER_INCH = 25.4;

const WIDTH_PER_LENGTH = 0.19;
const THICKNESS_PER_LENGTH = 0.04;

/** The size drawn on screen: a rest spans the instrument's lower bout. */
export function getRestSize({
  instrument,
  size,
}: Pick<Order, 'instrument' | 'size'>): RestSize {
  const lengthMm =
    instrument === 'violin'
      ? VIOLIN_LOWER_BOUT_MM[size]
      : parseFloat(size) * MM_PER_INCH * VIOLA_LOWER_BOUT_PER_BODY_LENGTH;
  if (!lengthMm) {
    throw new Error(`No rest size for instrument=${instrument} size=${size}`);
  }
  return {
    lengthMm,
    widthMm: lengthMm * WIDTH_PER_LENGTH,
    thicknessMm: lengthMm * THICKNESS_PER_LENGTH,
  };
}
