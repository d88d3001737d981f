/**
 * `npx tsx dev/samples/generateCoverageClips.ts OUTPUT_DIRECTORY`: renders the clips that
 * the coverage benchmark reads. A ramp clip worsens along the arc, through OpenCV's limit.
 */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { planArc, renderShots } from './arcRenderer';
import type { Shot } from './arcScene';
import { encodeClip } from './encodeClip';

const FRAME_COUNT = 40;
const CONSTANT_RATE_FACTOR = 20;
/** A render is sharper and cleaner than a phone's lens and sensor. */
const CAMERA_FILTERS = ['gblur=sigma=0.6', 'noise=alls=4:allf=t'];
/** A five-year-old, about 110 cm tall. */
const CHILD_SCALE = 0.65;

/** Each scene's departure from a good shot, given the progress along the arc in 0..1. */
const SCENES: Record<string, (progress: number) => Partial<Shot>> = {
  'good-child': () => ({ playerScale: CHILD_SCALE }),
  'too-far': () => ({ distanceMm: 2000 }),
  'too-far-ramp': (progress) => ({ distanceMm: 1000 + 1200 * progress }),
  'half-occluded': () => ({ occludedShare: 0.5 }),
  'occluded-ramp': (progress) => ({ occludedShare: 0.7 * progress }),
};

/** The horizontal motion blur, in pixels, applied to the good adult frames. */
const BLUR_LENGTHS: Record<string, (progress: number) => number> = {
  'good-adult': () => 1,
  'too-fast': () => 12,
  'too-fast-ramp': (progress) => 1 + 8 * progress,
};

function addMotionBlur(frame: Buffer, length: number): Promise<Buffer> {
  const radius = Math.ceil(length / 2);
  const row = Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.round(16 * Math.min(Math.max(length / 2 + 0.5 - Math.abs(index - radius), 0), 1))
  );
  const zeros = row.map(() => 0);
  return sharp(frame)
    .convolve({ width: row.length, height: 3, kernel: [...zeros, ...row, ...zeros] })
    .jpeg({ quality: 95 })
    .toBuffer();
}

async function generateClips(outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  const writeClip = (name: string, frames: Buffer[]): void =>
    encodeClip(
      frames,
      path.join(outputDirectory, `${name}.mp4`),
      CONSTANT_RATE_FACTOR,
      CAMERA_FILTERS
    );
  const goodShots = planArc(FRAME_COUNT);
  const goodFrames = await renderShots(goodShots);
  for (const [name, getLength] of Object.entries(BLUR_LENGTHS)) {
    const frames = goodFrames.map((frame, index) =>
      addMotionBlur(frame, getLength(index / FRAME_COUNT))
    );
    writeClip(name, await Promise.all(frames));
  }
  for (const [name, getChanges] of Object.entries(SCENES)) {
    const shots = goodShots.map((shot, index) => ({
      ...shot,
      ...getChanges(index / FRAME_COUNT),
    }));
    writeClip(name, await renderShots(shots));
  }
}

void generateClips(process.argv[2]!);
