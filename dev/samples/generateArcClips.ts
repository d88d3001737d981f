/** `npx tsx dev/samples/generateArcClips.ts`: rewrites arc.mp4 and arc-back.mp4. */
import path from 'node:path';
import { planArc, renderShots } from './arcRenderer';
import { encodeClip, FRAME_RATE } from './encodeClip';

const DURATION_S = 30;
/** Keeps the two clips under 3 MB together. */
const CONSTANT_RATE_FACTOR = 31;

async function generateClips(): Promise<void> {
  const frames = await renderShots(planArc(FRAME_RATE * DURATION_S));
  encodeClip(frames, path.join(__dirname, 'arc.mp4'), CONSTANT_RATE_FACTOR);
  encodeClip(
    frames.reverse(),
    path.join(__dirname, 'arc-back.mp4'),
    CONSTANT_RATE_FACTOR
  );
}

void generateClips();
