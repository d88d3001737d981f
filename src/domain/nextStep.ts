import { isScanAllowed, type Order } from './order';
import { getMissingPassNumber, hasRecordedPasses, type ScanSession } from './scanSession';

/** What the player should do next; `wait` while the order is with the maker. */
export type NextStep =
  | 'print_sheet'
  | 'start_scan'
  | 'resume_scan'
  | 'send_scan'
  | 'follow_upload'
  | 'place_rest'
  | 'view_placement'
  | 'manage_data'
  | 'contact_support'
  | 'wait';

export interface OrderProgress {
  order: Order;
  session: ScanSession | undefined;
  isBoardPrepared: boolean;
}

/** After this, the clothes, the room and the consent are no longer those of the first pass. */
const MAX_RESUME_AGE_MS = 12 * 60 * 60 * 1000;

/** True when a new scan would replace one that is on the server or on this phone. */
export function hasScanToReplace({ order, session }: OrderProgress): boolean {
  return order.status === 'uploaded' || hasRecordedPasses(session);
}

function getSessionStep(session: ScanSession, nowMs: number): NextStep | null {
  if (session.isSubmitted) {
    return 'follow_upload';
  }
  if (getMissingPassNumber(session) === null) {
    return 'send_scan';
  }
  const isRecent = nowMs - Date.parse(session.createdAt) < MAX_RESUME_AGE_MS;
  return isRecent && hasRecordedPasses(session) ? 'resume_scan' : null;
}

export function getNextStep(
  { order, session, isBoardPrepared }: OrderProgress,
  nowMs: number
): NextStep {
  if (order.cancelledAt) {
    return 'contact_support';
  }
  const sessionStep =
    session && isScanAllowed(order) ? getSessionStep(session, nowMs) : null;
  if (sessionStep) {
    return sessionStep;
  }
  switch (order.status) {
    case 'unlocked':
    case 'scanned':
      return isBoardPrepared ? 'start_scan' : 'print_sheet';
    case 'uploaded':
    case 'processing':
      return 'wait';
    case 'ready_to_place':
      return 'place_rest';
    case 'placement_confirmed':
    case 'printing':
    case 'shipped':
      return 'view_placement';
    case 'delivered':
      return 'manage_data';
  }
}
