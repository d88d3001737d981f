import { useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { CUE_MESSAGES } from '../capture/cues';
import {
  type Guidance,
  INITIAL_GUIDANCE,
  setGuidancePass,
  updateGuidance,
} from '../capture/guidance';
import { getGuidanceStatus, type GuidanceStatus } from '../capture/guidanceStatus';
import { mapFrameToView } from '../capture/overlayGeometry';
import type { PassProgress } from '../capture/passProgress';
import type { Point } from '../detection';
import { computeMidpoint } from '../detection/frame';
import { clamp } from '../domain/clamp';
import type { PassNumber } from '../domain/scanSession';
import { useServices } from '../services';
import type { CameraSample } from '../services/camera';
import { animateOverlay, type OverlayValues, useOverlayValues } from './useOverlayValues';

const FRAME_CENTER = { x: 0.5, y: 0.5 };

export interface GuidanceControls {
  handleSample(sample: CameraSample): void;
  /** For the view that the camera's picture fills. */
  handleLayout(event: LayoutChangeEvent): void;
  /** The board's centre, in the view: high in contrast, and as far away as the player. */
  getFocusPoint(): Point;
  beginPass(passNumber: PassNumber): void;
  /** Returns the pass's final progress, or null when none was begun. */
  endPass(): PassProgress | null;
}

/** Turns the camera's samples into checks, cues and overlay positions. */
export function useGuidance(speak: (message: string) => void): {
  status: GuidanceStatus;
  overlay: OverlayValues;
  controls: GuidanceControls;
} {
  const { playHaptic } = useServices();
  const overlay = useOverlayValues();
  const [status, setStatus] = useState(() => getGuidanceStatus(INITIAL_GUIDANCE));
  const latest = useRef({
    guidance: INITIAL_GUIDANCE,
    status,
    view: { width: 0, height: 0 },
  }).current;

  const controls = useMemo<GuidanceControls>(() => {
    function applyGuidance(guidance: Guidance): void {
      animateOverlay(overlay, latest.guidance, guidance, latest.view);
      latest.guidance = guidance;
      latest.status = getGuidanceStatus(guidance, latest.status);
      setStatus(latest.status);
    }

    return {
      handleSample(sample) {
        const { guidance, cueToAnnounce } = updateGuidance(latest.guidance, sample);
        applyGuidance(guidance);
        if (cueToAnnounce) {
          speak(CUE_MESSAGES[cueToAnnounce]);
          playHaptic(cueToAnnounce === 'arc_complete' ? 'success' : 'warning');
        }
      },
      handleLayout({ nativeEvent }) {
        latest.view = nativeEvent.layout;
        // Drops the tracks, so that the next sample maps them onto the new size.
        applyGuidance({ ...latest.guidance, board: null, player: null });
      },
      getFocusPoint() {
        const { guidance, view } = latest;
        const corners = guidance.board?.points;
        const center = corners ? computeMidpoint(corners[0]!, corners[2]!) : FRAME_CENTER;
        const { x, y } = mapFrameToView(center, view);
        return { x: clamp(x, 0, view.width), y: clamp(y, 0, view.height) };
      },
      beginPass: (passNumber) =>
        applyGuidance(setGuidancePass(latest.guidance, passNumber)),
      endPass() {
        const { pass } = latest.guidance;
        applyGuidance(setGuidancePass(latest.guidance, null));
        return pass;
      },
    };
  }, [latest, overlay, playHaptic, speak]);

  return { status, overlay, controls };
}
