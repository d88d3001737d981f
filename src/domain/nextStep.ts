import { isScanAllowed, type Order } from './order';
import { getMissingPassNumber, type ScanSession } from './scanSession';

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

function getSessionStep(session: ScanSession): NextStep | null {
  if (session.isSubmitted) {
    return 'follow_upload';
  }
  if (getMissingPassNumber(session) === null) {
    return 'send_scan';
  }
  return session.passes[1] || session.passes[2] ? 'resume_scan' : null;
}

export function getNextStep({
  order,
  session,
  isBoardPrepared,
}: OrderProgress): NextStep {
  if (order.cancelledAt) {
    return 'contact_support';
  }
  const sessionStep = session && isScanAllowed(order) ? getSessionStep(session) : null;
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
