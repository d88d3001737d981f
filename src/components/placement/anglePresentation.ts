import type { AngleName } from '../../domain/placement/pose';

interface AnglePresentation {
  title: string;
  help: string;
  decreaseLabel: string;
  increaseLabel: string;
}

export const ANGLE_PRESENTATIONS: Record<AngleName, AnglePresentation> = {
  rotationDeg: {
    title: 'Rotate',
    help: 'Turns it towards or away from your neck',
    decreaseLabel: 'Rotate away from your neck',
    increaseLabel: 'Rotate towards your neck',
  },
  tiltDeg: {
    title: 'Tilt',
    help: 'Raises the edge nearest your neck',
    decreaseLabel: 'Tilt less',
    increaseLabel: 'Tilt more',
  },
};

/** Formats as "8°". A rotation carries its sign: "+12°" or "−12°". */
export function formatAngle(name: AngleName, angleDeg: number): string {
  const plusSign = name === 'rotationDeg' && angleDeg > 0 ? '+' : '';
  return `${angleDeg < 0 ? '−' : plusSign}${Math.abs(angleDeg)}°`;
}
