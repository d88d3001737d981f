import { getSessionDirectory, type PassNumber, type ScanSession } from './scanSession';

/** The compressed copy of one pass, and how much of it the server has. */
export interface UploadPart {
  sha256: string;
  bytesTotal: number;
  /** The last offset that the server acknowledged. */
  bytesSent: number;
  remoteFileId: string | null;
}

/**
 * The id under which the server stores the session. Each retake gets a new one, so that the
 * server can never complete a scan with a pass that the player has since replaced.
 */
export function getRemoteSessionId({ id, retakeCount }: ScanSession): string {
  return retakeCount === 0 ? id : `${id}-${retakeCount}`;
}

export function getUploadDirectory(session: ScanSession): string {
  return `${getSessionDirectory(session.id)}/upload`;
}

export function getCompressedPath(session: ScanSession, passNumber: PassNumber): string {
  return `${getUploadDirectory(session)}/pass-${passNumber}.mp4`;
}
