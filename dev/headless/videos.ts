import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';

async function runTool(tool: 'ffmpeg' | 'ffprobe', ...args: string[]): Promise<string> {
  return (await promisify(execFile)(tool, ['-v', 'error', ...args])).stdout;
}

interface ClipOptions {
  durationS: number;
  bitsPerSecond: number;
  /** Rotates the colours, so that two clips differ in every frame. */
  hueDeg: number;
}

/** Writes a small H.264 test pattern with an audio track, padded to a constant bit rate. */
export async function generateClip(path: string, options: ClipOptions): Promise<void> {
  const rate = String(options.bitsPerSecond);
  await runTool(
    'ffmpeg',
    ...['-f', 'lavfi', '-i', `testsrc2=size=180x320:rate=15,hue=h=${options.hueDeg}`],
    ...['-f', 'lavfi', '-i', 'sine', '-t', String(options.durationS)],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '15', '-nal-hrd', 'cbr'],
    ...['-b:v', rate, '-maxrate', rate, '-bufsize', rate, '-y', path]
  );
}

/** Decodes the video, and digests the pixels of all its frames in order. */
export async function hashFrames(
  path: string
): Promise<{ frameCount: number; digest: string }> {
  const options = ['-map', '0:v', '-fps_mode', 'passthrough', '-f', 'framemd5', '-'];
  const output = await runTool('ffmpeg', '-i', path, ...options);
  const frameDigests = output.match(/[0-9a-f]{32}$/gm) ?? [];
  return {
    frameCount: frameDigests.length,
    digest: createHash('sha256').update(frameDigests.join()).digest('hex'),
  };
}

export async function listTrackTypes(path: string): Promise<string[]> {
  const options = ['-show_entries', 'stream=codec_type', '-of', 'default=nw=1:nk=1'];
  return (await runTool('ffprobe', ...options, path)).trim().split('\n');
}
