import { getSessionDirectory, type PassNumber } from '../domain/scanSession';

export const MIN_FREE_BYTES = 500_000_000;

/** Holds one pass's recording, and any partial one that an app kill left behind. */
export function getRecordingDirectory(sessionId: string, passNumber: PassNumber): string {
  return `${getSessionDirectory(sessionId)}/recording-${passNumber}`;
}
