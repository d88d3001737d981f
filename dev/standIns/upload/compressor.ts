import type { CompressionRequest, VideoCompressor } from '../../../src/services/upload';
import { sleep, throwIfAborted } from '../../../src/upload/abort';
import type { StandInContext } from '../context';
import { readBlob } from '../fileStore';
import { compressionSwitch } from './switches';

const SLOW_STEP_COUNT = 50;
const SLOW_STEP_MS = 200;

async function openVideo(blob: Blob) {
  const { ALL_FORMATS, BlobSource, Input } = await import('mediabunny');
  return new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
}

/** Copies the encoded video frames unchanged into a new MP4, without the audio. */
async function remuxWithoutAudio(blob: Blob): Promise<Blob> {
  const { BufferTarget, Conversion, Mp4OutputFormat, Output } =
    await import('mediabunny');
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: await openVideo(blob),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    audio: { discard: true },
    showWarnings: false,
  });
  await conversion.execute();
  return new Blob([target.buffer!], { type: 'video/mp4' });
}

export function createCompressorStandIn({
  blobs,
  switches,
}: Pick<StandInContext, 'blobs' | 'switches'>): VideoCompressor {
  async function simulateEncoding({ signal, onProgress }: CompressionRequest) {
    for (let step = 0; step < SLOW_STEP_COUNT; step += 1) {
      if (switches.get(compressionSwitch) === 'slow' && !signal.aborted) {
        onProgress(step / SLOW_STEP_COUNT);
        await sleep(SLOW_STEP_MS, signal);
      }
    }
  }

  return {
    async compress(request) {
      await simulateEncoding(request);
      if (switches.get(compressionSwitch) === 'broken') {
        throw new Error('The encoder is unavailable');
      }
      const output = await remuxWithoutAudio(await readBlob(blobs, request.sourcePath));
      throwIfAborted(request.signal);
      await blobs.set(request.outputPath, output);
    },

    async readMetadata(path) {
      const input = await openVideo(await readBlob(blobs, path));
      const track = await input.getPrimaryVideoTrack();
      if (!track) {
        throw new Error(`No video track in path=${path}`);
      }
      return {
        durationS: await track.computeDuration(),
        longEdgePx: Math.max(await track.getCodedWidth(), await track.getCodedHeight()),
      };
    },
  };
}
