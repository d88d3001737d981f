export interface CompressionRequest {
  /** Both paths are relative to the private directory. An existing output is replaced. */
  sourcePath: string;
  outputPath: string;
  maxEdgePx: number;
  bitsPerSecond: number;
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface VideoMetadata {
  durationS: number;
  longEdgePx: number;
}

export interface VideoCompressor {
  /** Writes an MP4 without audio, and leaves no other file. Rejects once `signal` aborts. */
  compress(request: CompressionRequest): Promise<void>;
  /** Rejects when the file has no video track. */
  readMetadata(path: string): Promise<VideoMetadata>;
}

export interface ChunkRequest {
  url: string;
  headers: Record<string, string>;
  /** The body is this file's bytes from `start` up to, but excluding, `end`. */
  path: string;
  start: number;
  end: number;
  signal: AbortSignal;
  /** Receives the number of body bytes written so far. */
  onProgress(byteCount: number): void;
}

export interface ChunkResponse {
  status: number;
  body: string;
}

export interface UploadServices {
  compressor: VideoCompressor;
  /** Sends one PUT. Rejects when no response arrives, and once `signal` aborts. */
  sendChunk(request: ChunkRequest): Promise<ChunkResponse>;
}
