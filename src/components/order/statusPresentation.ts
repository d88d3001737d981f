import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Layers from 'lucide-react-native/icons/layers';
import LockOpen from 'lucide-react-native/icons/lock-open';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import Video from 'lucide-react-native/icons/video';
import type { NextStep } from '../../domain/nextStep';
import type { Order, OrderStatus } from '../../domain/order';
import type { Tone } from '../../theme';
import type { IconGlyph } from '../ui';

interface Summary {
  headline: string;
  detail: string;
}

export interface StatusPresentation extends Summary {
  label: string;
  icon: IconGlyph;
  tone: Tone;
}

export const STATUS_PRESENTATIONS: Record<OrderStatus, StatusPresentation> = {
  unlocked: {
    label: 'Unlocked',
    icon: LockOpen,
    tone: 'primary',
    headline: 'Let’s measure your shoulder',
    detail: 'You need a printer, a book and a helper.',
  },
  scanned: {
    label: 'Scanned',
    icon: Video,
    tone: 'accent',
    headline: 'Your scan didn’t finish sending',
    detail: 'Its recordings aren’t on this phone, so please film it again.',
  },
  uploaded: {
    label: 'Uploaded',
    icon: CloudCheck,
    tone: 'success',
    headline: 'We have your scan',
    detail: 'We’ll email you when your shoulder is ready to view.',
  },
  processing: {
    label: 'Processing',
    icon: ScanLine,
    tone: 'primary',
    headline: 'We’re building your 3D shape',
    detail: 'We’ll email you when your shoulder is ready to view.',
  },
  ready_to_place: {
    label: 'Ready to place',
    icon: Rotate3d,
    tone: 'accent',
    headline: 'Your shoulder is ready to view',
    detail: 'Choose where the rest sits before we print it.',
  },
  placement_confirmed: {
    label: 'Placement confirmed',
    icon: CircleCheck,
    tone: 'success',
    headline: 'Your rest is ready to print',
    detail: 'There’s nothing more for you to do.',
  },
  printing: {
    label: 'Printing',
    icon: Layers,
    tone: 'primary',
    headline: 'We’re making your rest',
    detail: 'It’s being printed, then fitted with its foam pad.',
  },
  shipped: {
    label: 'Shipped',
    icon: Truck,
    tone: 'primary',
    headline: 'Your rest is on its way',
    detail: 'It’s going to the address on your order.',
  },
  delivered: {
    label: 'Delivered',
    icon: PackageCheck,
    tone: 'success',
    headline: 'Enjoy playing',
    detail: 'If the fit isn’t right, we’d like to hear from you.',
  },
};

const CANCELLED_PRESENTATION: StatusPresentation = {
  label: 'Cancelled',
  icon: CircleX,
  tone: 'neutral',
  headline: 'This order was cancelled',
  detail: 'We delete its videos and 3D shape. Contact us if this is a surprise.',
};

/** Where the phone knows more than the server's status says. */
const STEP_SUMMARIES: Partial<Record<NextStep, Summary>> = {
  resume_scan: {
    headline: 'One pass to go',
    detail: 'The pass you filmed is saved on this phone.',
  },
  send_scan: {
    headline: 'Your scan hasn’t been sent yet',
    detail: 'Both passes are saved on this phone.',
  },
  follow_upload: {
    headline: 'Your scan hasn’t reached us yet',
    detail: 'It stays on this phone until we have all of it.',
  },
};

export function getStatusPresentation(
  order: Order,
  nextStep: NextStep
): StatusPresentation {
  return order.cancelledAt
    ? CANCELLED_PRESENTATION
    : { ...STATUS_PRESENTATIONS[order.status], ...STEP_SUMMARIES[nextStep] };
}
