export type PassNumber = 1 | 2;

export const PASS_NUMBERS: readonly PassNumber[] = [1, 2];

export type ScanSubject = 'self' | 'other_adult' | 'child';

export interface ConsentRecord {
  subject: ScanSubject;
  confirmed: boolean;
  /** ISO 8601 timestamp. */
  confirmedAt: string;
}

export interface RecordedPass {
  /** Relative to the private directory, and inside the session's directory. */
  path: string;
  durationS: number;
  boardCoveragePct: number;
  /** Share of the arc that was walked; null when the phone has no rotation sensor. */
  arcPct: number | null;
}

export interface ScanSession {
  id: string;
  orderId: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
  consent: ConsentRecord;
  passes: Record<PassNumber, RecordedPass | null>;
  retakeCount: number;
  /** True from Send on; the upload queue then owns the session. */
  isSubmitted: boolean;
}

export const SCANS_DIRECTORY = 'scans';

/** Holds a session's recordings and every file derived from them. */
export function getSessionDirectory(sessionId: string): string {
  return `${SCANS_DIRECTORY}/${sessionId}`;
}

/** Returns the first pass that is still to be recorded, or null when both exist. */
export function getMissingPassNumber(session: ScanSession): PassNumber | null {
  return PASS_NUMBERS.find((passNumber) => !session.passes[passNumber]) ?? null;
}

export function getRecordedPasses(session: ScanSession): RecordedPass[] {
  return PASS_NUMBERS.flatMap((passNumber) => session.passes[passNumber] ?? []);
}

export function hasRecordedPasses(session: ScanSession | undefined): boolean {
  return session !== undefined && getRecordedPasses(session).length > 0;
}
