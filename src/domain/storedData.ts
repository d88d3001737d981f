import type { components } from '../api/schema';

type Schemas = components['schemas'];

export type StoredItem = Schemas['StoredItem'];
export type DeletionRequest = Schemas['DeletionRequest'];

/** What the server holds for an order, and the deletion request that covers its last scan. */
export type StoredData = Schemas['StoredItems'] & { deletion: DeletionRequest | null };

/** The unsent recordings on this phone. */
export interface LocalRecordings {
  fileCount: number;
  /** Undefined while it is being measured. */
  sizeBytes: number | undefined;
}

function hasStoredVideos({ items }: StoredData): boolean {
  return items.some(({ kind }) => kind !== 'mesh');
}

/** `pending`: a request already covers every video, and has not completed. */
export function getDeletionAvailability(
  data: StoredData,
  localRecordings: LocalRecordings
): 'available' | 'pending' | 'nothing_to_delete' {
  const status = data.deletion?.status;
  if (hasStoredVideos(data) || localRecordings.fileCount > 0 || status === 'failed') {
    return 'available';
  }
  return status === 'requested' ? 'pending' : 'nothing_to_delete';
}
