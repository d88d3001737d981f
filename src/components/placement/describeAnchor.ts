import type { Anchor } from '../../domain/placement/pose';

function describeOffset(
  offsetMm: number,
  negativeWords: string,
  positiveWords: string
): string[] {
  const distanceMm = Math.round(Math.abs(offsetMm));
  return distanceMm > 0
    ? [`${distanceMm} mm ${offsetMm < 0 ? negativeWords : positiveWords}`]
    : [];
}

/** Describes `anchor` relative to the suggestion, as in "8 mm outwards, 4 mm up". */
export function describeAnchor(anchor: Anchor, suggestedAnchor: Anchor): string {
  const offsets = [
    ...describeOffset(anchor.anchorX - suggestedAnchor.anchorX, 'inwards', 'outwards'),
    ...describeOffset(anchor.anchorY - suggestedAnchor.anchorY, 'down', 'up'),
  ];
  return offsets.length > 0 ? `Moved ${offsets.join(', ')}` : 'Suggested position';
}
