import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  type InputVideoTrack,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

/** Returns the packets of the first `durationS` seconds in decode order, timed from zero. */
async function readPackets(
  track: InputVideoTrack,
  durationS: number
): Promise<EncodedPacket[]> {
  const startS = await track.getFirstTimestamp();
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const timestamp = packet.timestamp - startS;
    if (timestamp > durationS) {
      break;
    }
    packets.push(packet.clone({ timestamp }));
  }
  return packets;
}

/**
 * Copies the first `durationS` seconds of the clip's video track, and no other track, into
 * a new MP4 without re-encoding. Past the clip's end, its last frame is held.
 */
export async function remuxClip(
  clip: Blob,
  durationS: number
): Promise<{ file: Blob; durationS: number }> {
  const input = new Input({ source: new BlobSource(clip), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track?.codec || !decoderConfig) {
    throw new Error('clip has no video track with a known codec');
  }
  const packets = await readPackets(track, durationS);
  const last = packets.pop()!;
  packets.push(
    last.clone({ duration: Math.max(last.duration, durationS - last.timestamp) })
  );

  const source = new EncodedVideoPacketSource(track.codec);
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat(), target });
  output.addVideoTrack(source, { rotation: track.rotation });
  await output.start();
  for (const packet of packets) {
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();

  return {
    file: new Blob([target.buffer!], { type: 'video/mp4' }),
    durationS: Math.max(...packets.map((packet) => packet.timestamp + packet.duration)),
  };
}
