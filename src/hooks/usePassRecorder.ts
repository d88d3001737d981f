import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { getPassMeasurements } from '../capture/passProgress';
import { getRecordingDirectory, MIN_FREE_BYTES } from '../capture/storage';
import { MAX_PASS_DURATION_S } from '../domain/passQuality';
import type { PassNumber, RecordedPass, ScanSession } from '../domain/scanSession';
import { useServices } from '../services';
import type { CameraHandle } from '../services/camera';
import { useAppDispatch } from '../store/hooks';
import { passRecorded } from '../store/scansSlice';
import type { GuidanceControls } from './useGuidance';

/** The recorder can overrun its limit by a few frames. */
const AUTO_STOP_S = MAX_PASS_DURATION_S - 1;

export type RecorderPhase = 'idle' | 'starting' | 'recording' | 'stopping';

export type PassLossReason =
  'interrupted' | 'backgrounded' | 'storage_full' | 'recorder_failed';

export interface PassLoss {
  reason: PassLossReason;
  /** How many attempts in a row have been lost. */
  count: number;
}

export interface PassRecorder {
  phase: RecorderPhase;
  /** Why the latest attempt was not kept. Cleared when a pass is saved. */
  loss: PassLoss | null;
  start(): Promise<void>;
  stop(): void;
  /** Ends the current recording, if any, and deletes it. */
  discard(reason: PassLossReason): void;
}

interface Attempt {
  stopController: AbortController;
  lossReason: PassLossReason | null;
}

/** Records one pass at a time into the session. A recording that is not kept is deleted. */
export function usePassRecorder(
  session: ScanSession,
  passNumber: PassNumber,
  cameraRef: RefObject<CameraHandle | null>,
  guidance: GuidanceControls
): PassRecorder {
  const { files, createUuid, crashReporter, playHaptic } = useServices();
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<RecorderPhase>('idle');
  const [loss, setLoss] = useState<PassLoss | null>(null);
  const attemptRef = useRef<Attempt | null>(null);

  const endAttempt = useCallback((lossReason: PassLossReason | null) => {
    const attempt = attemptRef.current;
    if (attempt && !attempt.stopController.signal.aborted) {
      attempt.lossReason = lossReason;
      attempt.stopController.abort();
      setPhase('stopping');
    }
  }, []);

  useEffect(() => () => endAttempt('interrupted'), [endAttempt]);

  async function diagnoseFailure(error: unknown): Promise<PassLossReason> {
    if ((await files.getFreeBytes().catch(() => Infinity)) < MIN_FREE_BYTES) {
      return 'storage_full';
    }
    crashReporter.captureError(error);
    return 'recorder_failed';
  }

  async function recordPass(
    path: string,
    stopSignal: AbortSignal
  ): Promise<RecordedPass> {
    await files.remove(getRecordingDirectory(session.id, passNumber));
    const durationS = await cameraRef.current!.recordVideo({
      path,
      maxDurationS: AUTO_STOP_S,
      focusPoint: guidance.getFocusPoint(),
      stopSignal,
      onStarted() {
        guidance.beginPass(passNumber);
        setPhase(stopSignal.aborted ? 'stopping' : 'recording');
        playHaptic('impact');
      },
    });
    return { path, durationS, ...getPassMeasurements(guidance.endPass()!) };
  }

  async function start(): Promise<void> {
    if (attemptRef.current) {
      return;
    }
    const attempt: Attempt = { stopController: new AbortController(), lossReason: null };
    attemptRef.current = attempt;
    setPhase('starting');
    const path = `${getRecordingDirectory(session.id, passNumber)}/${createUuid()}.mp4`;

    try {
      const pass = await recordPass(path, attempt.stopController.signal);
      if (!attempt.lossReason) {
        dispatch(passRecorded({ orderId: session.orderId, passNumber, pass }));
      }
    } catch (error) {
      guidance.endPass();
      const diagnosis = attempt.lossReason ?? (await diagnoseFailure(error));
      // An interruption can be reported just after the failure that it caused.
      attempt.lossReason ??= diagnosis;
    }

    const reason = attempt.lossReason;
    if (reason) {
      await files.remove(path).catch(crashReporter.captureError);
    }
    playHaptic(reason ? 'error' : 'success');
    setLoss((previous) => reason && { reason, count: (previous?.count ?? 0) + 1 });
    attemptRef.current = null;
    setPhase('idle');
  }

  return { phase, loss, start, stop: () => endAttempt(null), discard: endAttempt };
}
