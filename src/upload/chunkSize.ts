import { clamp } from '../domain/clamp';

/** The server's limit. iOS opens a new TLS connection per chunk, which a large one amortises. */
export const MAX_CHUNK_BYTES = 16 * 1024 * 1024;
export const MIN_CHUNK_BYTES = 256 * 1024;

/** Adapts to the link, since a buffering proxy discards all of an interrupted chunk. */
export function getNextChunkBytes(
  chunkBytes: number,
  outcome: 'sent' | 'failed'
): number {
  const factor = outcome === 'sent' ? 2 : 1 / 4;
  return clamp(chunkBytes * factor, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
}
