/** iOS opens a new TLS connection for each chunk, which a large chunk amortises. */
export const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
const MIN_CHUNK_BYTES = 256 * 1024;

/** Halves after each failure, since a buffering proxy discards all of an interrupted chunk. */
export function getChunkBytes(failureCount: number): number {
  return Math.max(MAX_CHUNK_BYTES / 2 ** failureCount, MIN_CHUNK_BYTES);
}
