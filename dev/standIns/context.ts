import type { CoreServices } from '../../src/services/core';
import type { Switches } from '../switches';

/** The stand-in for the phone's private directory: blobs keyed by relative path. */
export interface BlobStore {
  get(path: string): Promise<Blob | undefined>;
  set(path: string, blob: Blob): Promise<void>;
  remove(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

/** What the feature stand-ins are built from. */
export interface StandInContext {
  core: CoreServices;
  blobs: BlobStore;
  switches: Switches;
}
