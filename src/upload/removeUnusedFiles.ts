import {
  getSessionDirectory,
  PASS_NUMBERS,
  type ScanSession,
} from '../domain/scanSession';
import { getCompressedPath, getUploadDirectory } from '../domain/upload';
import type { Runtime } from '../runtime/createRuntime';
import { selectScanSession } from '../store/scansSlice';
import { selectUploadPart } from '../store/uploadsSlice';

/** Removes whatever an upload of `session` wrote that the store no longer refers to. */
export async function removeUnusedFiles(
  { store, services: { files } }: Runtime,
  session: ScanSession
): Promise<void> {
  const state = store.getState();
  if (selectScanSession(state, session.orderId)?.id !== session.id) {
    return files.remove(getSessionDirectory(session.id));
  }
  const usedPaths = PASS_NUMBERS.filter((passNumber) =>
    selectUploadPart(state, session.orderId, passNumber)
  ).map((passNumber) => getCompressedPath(session, passNumber));
  const directory = getUploadDirectory(session);
  const unusedPaths = (await files.listDirectory(directory))
    .map((name) => `${directory}/${name}`)
    .filter((path) => !usedPaths.includes(path));
  await Promise.all(unusedPaths.map((path) => files.remove(path)));
}
