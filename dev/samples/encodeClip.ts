import { execFileSync } from 'node:child_process';

export const FRAME_RATE = 30;

/**
 * Encodes JPEG frames as H.264 with ffmpeg. There are no B-frames and a keyframe each
 * second, so that the clip can be cut by copying packets.
 */
export function encodeClip(
  frames: Buffer[],
  outputPath: string,
  constantRateFactor: number,
  filters: string[] = []
): void {
  const colorFilters = ['scale=out_range=tv:out_color_matrix=bt709', 'format=yuv420p'];
  const options = {
    '-v': 'error',
    '-f': 'jpeg_pipe',
    '-framerate': FRAME_RATE,
    '-i': '-',
    '-vf': [...filters, ...colorFilters].join(),
    '-colorspace': 'bt709',
    '-c:v': 'libx264',
    '-crf': constantRateFactor,
    '-x264-params': `bframes=0:keyint=${FRAME_RATE}:scenecut=0`,
    '-movflags': '+faststart',
    '-y': outputPath,
  };
  execFileSync('ffmpeg', Object.entries(options).flat().map(String), {
    input: Buffer.concat(frames),
  });
}
