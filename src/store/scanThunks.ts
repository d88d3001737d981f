import { getRecordingDirectory } from '../capture/storage';
import {
  type ConsentRecord,
  getSessionDirectory,
  PASS_NUMBERS,
  type PassNumber,
  SCANS_DIRECTORY,
  type ScanSession,
} from '../domain/scanSession';
import { getUploadDirectory } from '../domain/upload';
import type { AppThunk } from './createStore';
import {
  passesDiscarded,
  scanDiscarded,
  scanStarted,
  selectScanSession,
} from './scansSlice';

/** Removes the order's session, its consent record and all of its files. */
export function discardScan(orderId: string): AppThunk {
  return async (dispatch, getState, { files }) => {
    const session = selectScanSession(getState(), orderId);
    if (session) {
      dispatch(scanDiscarded({ orderId }));
      await files.remove(getSessionDirectory(session.id));
    }
  };
}

export function discardAllScans(): AppThunk {
  return async (dispatch, getState) => {
    const orderIds = Object.keys(getState().scans);
    await Promise.all(orderIds.map((orderId) => dispatch(discardScan(orderId))));
  };
}

/** Starts a session for the order, discarding any earlier one. */
export function startScan(orderId: string, consent: ConsentRecord): AppThunk {
  return async (dispatch, _getState, { createUuid }) => {
    await dispatch(discardScan(orderId));
    dispatch(
      scanStarted({
        id: createUuid(),
        orderId,
        createdAt: consent.confirmedAt,
        consent,
        passes: { 1: null, 2: null },
        retakeCount: 0,
        isSubmitted: false,
      })
    );
  };
}

/** Removes the given passes and their recordings, so that they can be retaken. */
export function discardPasses(
  orderId: string,
  passNumbers: readonly PassNumber[]
): AppThunk {
  return async (dispatch, getState, { files }) => {
    const session = selectScanSession(getState(), orderId);
    const passes = passNumbers.flatMap((passNumber) => session?.passes[passNumber] ?? []);
    dispatch(passesDiscarded({ orderId, passNumbers }));
    await Promise.all(passes.map((pass) => files.remove(pass.path)));
  };
}

function listUnusedDirectories(session: ScanSession): string[] {
  const directories = PASS_NUMBERS.filter(
    (passNumber) => !session.passes[passNumber]
  ).map((passNumber) => getRecordingDirectory(session.id, passNumber));
  return session.isSubmitted
    ? directories
    : [...directories, getUploadDirectory(session)];
}

/** For launch: removes the videos that an app kill left during a recording or a discard. */
export function removeOrphanScanDirectories(): AppThunk {
  return async (_dispatch, getState, { files }) => {
    const storedIds = await files.listDirectory(SCANS_DIRECTORY);
    const sessions = Object.values(getState().scans);
    const directories = storedIds.flatMap((storedId) => {
      const session = sessions.find(({ id }) => id === storedId);
      return session ? listUnusedDirectories(session) : getSessionDirectory(storedId);
    });
    await Promise.all(directories.map((directory) => files.remove(directory)));
  };
}
