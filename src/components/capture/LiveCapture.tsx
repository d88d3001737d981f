import { type ReactElement, useEffect, useRef, useState } from 'react';
import { formatClock } from '../../domain/format';
import { getPassFaults } from '../../domain/passQuality';
import {
  hasRecordedPasses,
  type PassNumber,
  type ScanSession,
} from '../../domain/scanSession';
import { useGuidance } from '../../hooks/useGuidance';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useLowStorageWarning } from '../../hooks/useLowStorageWarning';
import { type PassRecorder, usePassRecorder } from '../../hooks/usePassRecorder';
import { useSpokenGuidance } from '../../hooks/useSpokenGuidance';
import type { CameraHandle, CameraView as CameraViewType } from '../../services/camera';
import { useAppDispatch } from '../../store/hooks';
import { discardPasses } from '../../store/scanThunks';
import { ArrangementSheet } from './ArrangementSheet';
import { BoardBrackets } from './BoardBrackets';
import { CameraLayout } from './CameraLayout';
import { CuePill, getCueColor } from './CuePill';
import { LeaveScanDialog } from './LeaveScanDialog';
import { LowStorageSheet } from './LowStorageSheet';
import { RecordingPanel, WALK_INSTRUCTIONS } from './RecordingPanel';
import { SetupNotice } from './SetupNotice';
import { RETURN_PROMPT, SetupPanel } from './SetupPanel';
import { ShoulderRings } from './ShoulderRings';

interface LiveCaptureProps {
  session: ScanSession;
  passNumber: PassNumber;
  CameraView: CameraViewType;
  onCameraError(error: unknown): void;
  onClose(): void;
}

/** Returns what to say on entering the current step, if anything. */
function getSpokenInstruction(
  { session, passNumber }: LiveCaptureProps,
  { phase, loss }: PassRecorder
): string | null {
  if (phase === 'recording') {
    return WALK_INSTRUCTIONS[passNumber];
  }
  const firstPass = session.passes[1];
  const isReadyToReturn = firstPass !== null && getPassFaults(firstPass).length === 0;
  return phase === 'idle' && !loss && isReadyToReturn ? RETURN_PROMPT : null;
}

/** Scan Setup and Recording, over one running camera. */
export function LiveCapture(props: LiveCaptureProps): ReactElement {
  const { session, passNumber, CameraView, onCameraError, onClose } = props;
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const [isInterrupted, setIsInterrupted] = useState(false);
  const [isArrangementVisible, setIsArrangementVisible] = useState(false);
  const cameraRef = useRef<CameraHandle>(null);
  const speak = useSpokenGuidance();
  const { status, overlay, controls } = useGuidance(speak);
  const recorder = usePassRecorder(session, passNumber, cameraRef, controls);
  const storageWarning = useLowStorageWarning(passNumber);
  useKeepAwake(true);

  const { phase, loss, discard } = recorder;
  useEffect(() => {
    if (!isAppActive || isInterrupted) {
      discard(isAppActive ? 'interrupted' : 'backgrounded');
    }
  }, [isAppActive, isInterrupted, discard]);

  const instruction = getSpokenInstruction(props, recorder);
  useEffect(() => {
    if (instruction) {
      speak(instruction);
    }
  }, [instruction, speak]);

  const isRecording = phase === 'recording' || phase === 'stopping';
  const cue = isInterrupted ? null : status.cue;
  const elapsedTime = formatClock(status.readout?.elapsedS ?? 0);
  const cueColor = getCueColor(cue);

  function redoFirstPass(): void {
    if (phase === 'idle') {
      void dispatch(discardPasses(session.orderId, [1]));
    }
  }

  return (
    <>
      <CameraLayout
        onClose={onClose}
        onPictureLayout={controls.handleLayout}
        recordingLabel={isRecording ? `Pass ${passNumber} · ${elapsedTime}` : undefined}
        picture={
          <>
            <CameraView
              ref={cameraRef}
              isActive={isAppActive && !isArrangementVisible}
              onSample={controls.handleSample}
              onInterruptionChange={setIsInterrupted}
              onError={onCameraError}
            />
            {!isInterrupted && <BoardBrackets track={overlay.board} color={cueColor} />}
            {!isInterrupted && <ShoulderRings track={overlay.player} color={cueColor} />}
          </>
        }
        banner={
          <>
            {!isRecording && (
              <SetupNotice
                passNumber={passNumber}
                firstPass={session.passes[1]}
                loss={loss}
                hasCue={cue !== null}
                onRedoFirstPass={redoFirstPass}
              />
            )}
            {cue && <CuePill cue={cue} />}
          </>
        }
      >
        {isRecording ? (
          <RecordingPanel
            passNumber={passNumber}
            status={status}
            overlay={overlay}
            isStopping={phase === 'stopping'}
            onStop={recorder.stop}
          />
        ) : (
          <SetupPanel
            passNumber={passNumber}
            status={status}
            unavailableReason={isInterrupted ? 'Waiting for the camera…' : undefined}
            isStarting={phase === 'starting'}
            onStart={recorder.start}
            onShowArrangements={
              passNumber === 1 ? () => setIsArrangementVisible(true) : undefined
            }
          />
        )}
      </CameraLayout>
      <ArrangementSheet
        isVisible={isArrangementVisible}
        onClose={() => setIsArrangementVisible(false)}
      />
      <LeaveScanDialog
        isRecording={phase !== 'idle'}
        hasSavedPass={hasRecordedPasses(session)}
      />
      {storageWarning.freeBytes !== null && phase === 'idle' && (
        <LowStorageSheet
          freeBytes={storageWarning.freeBytes}
          onContinue={storageWarning.dismiss}
          onLeave={() => {
            storageWarning.dismiss();
            onClose();
          }}
        />
      )}
    </>
  );
}
