import { useMemo, useState } from 'react';
import type { Placement } from '../api/placement';
import {
  type Anchor,
  type AngleName,
  clampAngle,
  extractPose,
  isAngleAtLimit,
  type RestPose,
} from '../domain/placement/pose';
import { useServices } from '../services';
import { useAppSelector, useAppStore } from '../store/hooks';
import { draftChanged, selectPlacementDraft } from '../store/placementDraftsSlice';
import { useOrderId } from './useOrder';

export interface PlacementDraftControls {
  pose: RestPose;
  /** True when a draft made on an earlier mesh was dropped. */
  wasReset: boolean;
  setPose(pose: RestPose): void;
  setAnchor(anchor: Anchor): void;
  /** Clamps the angle, and plays a haptic when it reaches a limit. */
  setAngle(name: AngleName, angleDeg: number): void;
}

/** The pose being edited: the stored draft, else a reopened placement, else the suggestion. */
export function usePlacementDraft(
  meshId: string,
  reopenedPlacement: Placement | null,
  suggestedPose: RestPose
): PlacementDraftControls {
  const orderId = useOrderId();
  const store = useAppStore();
  const { playHaptic } = useServices();
  const draft = useAppSelector((state) => selectPlacementDraft(state, orderId));
  const [wasReset] = useState(draft !== undefined && draft.meshId !== meshId);
  const initialPose = useMemo(
    () =>
      reopenedPlacement?.meshId === meshId
        ? extractPose(reopenedPlacement)
        : suggestedPose,
    [reopenedPlacement, meshId, suggestedPose]
  );

  /** Reads the store, since several gesture events can arrive between two renders. */
  function getPose(): RestPose {
    const latest = selectPlacementDraft(store.getState(), orderId);
    return latest?.meshId === meshId ? latest.pose : initialPose;
  }

  function setPose(pose: RestPose): void {
    store.dispatch(draftChanged({ orderId, draft: { meshId, pose } }));
  }

  function setAngle(name: AngleName, angleDeg: number): void {
    const pose = getPose();
    const clampedDeg = clampAngle(name, angleDeg);
    if (clampedDeg === pose[name]) {
      return;
    }
    if (isAngleAtLimit(name, clampedDeg)) {
      playHaptic('impact');
    }
    setPose({ ...pose, [name]: clampedDeg });
  }

  return {
    pose: getPose(),
    wasReset,
    setPose,
    setAnchor: (anchor) => setPose({ ...getPose(), ...anchor }),
    setAngle,
  };
}
