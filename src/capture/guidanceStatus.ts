import type { Cue } from './cues';
import type { Guidance } from './guidance';
import { getPassMeasurements, type PassMeasurements } from './passProgress';

/** The slowly changing part of the guidance, which React renders. */
export interface GuidanceStatus {
  hasBoard: boolean;
  hasPlayer: boolean;
  hasLight: boolean;
  cue: Cue | null;
  /** Null until the first sample of a pass. */
  readout: PassReadout | null;
}

export interface PassReadout extends PassMeasurements {
  /** Whole seconds. */
  elapsedS: number;
}

/** Returns `previous` itself unless a check, the cue or the whole second has changed. */
export function getGuidanceStatus(
  { timestampS, problems, cue, pass }: Guidance,
  previous?: GuidanceStatus
): GuidanceStatus {
  const status = {
    hasBoard: !problems.board_lost.isActive,
    hasPlayer: !problems.player_lost.isActive,
    hasLight: timestampS !== null && !problems.too_dark.isActive,
    cue,
    readout: pass?.frameCount
      ? { ...getPassMeasurements(pass), elapsedS: Math.floor(pass.elapsedS) }
      : null,
  };
  const isUnchanged =
    previous?.hasBoard === status.hasBoard &&
    previous.hasPlayer === status.hasPlayer &&
    previous.hasLight === status.hasLight &&
    previous.cue === status.cue &&
    previous.readout?.elapsedS === status.readout?.elapsedS;
  return isUnchanged ? previous : status;
}
