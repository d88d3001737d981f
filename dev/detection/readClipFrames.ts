import path from 'node:path';
import { runServerPython } from '../samples/runServerPython';
import type { RgbImage } from './resizeFrame';

export interface ClipFrame extends RgbImage {
  /** The server's verdict on the frame, from OpenCV at full resolution. */
  isDecodable: boolean;
}

const HEADER_SIZE = 5;
const DECODE_SCRIPT = `
import av, itertools, struct, sys
from spalla.uploads.coverage import is_usable_frame
for frame in itertools.islice(av.open(sys.argv[1]).decode(video=0), 0, None, int(sys.argv[2])):
    is_decodable = is_usable_frame(frame.to_ndarray(format="gray"))
    sys.stdout.buffer.write(struct.pack("<HH?", frame.width, frame.height, is_decodable))
    sys.stdout.buffer.write(frame.to_ndarray(format="rgb24").tobytes())
`;

/** Decodes every frameStep-th frame of a clip whose frames are stored upright. */
export function readClipFrames(clipPath: string, frameStep: number): ClipFrame[] {
  let output = runServerPython(DECODE_SCRIPT, path.resolve(clipPath), String(frameStep));
  const frames: ClipFrame[] = [];
  while (output.length > 0) {
    const [width, height] = [output.readUInt16LE(0), output.readUInt16LE(2)];
    const end = HEADER_SIZE + width * height * 3;
    const pixels = output.subarray(HEADER_SIZE, end);
    frames.push({ pixels, width, height, isDecodable: output[4] === 1 });
    output = output.subarray(end);
  }
  return frames;
}
