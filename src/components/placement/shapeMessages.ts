import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { Tone } from '../../theme';
import type { IconGlyph } from '../ui';

/** Why the 3D scene is not on screen. */
export type ShapeProblem =
  | 'not_published'
  | 'deleted'
  | 'offline'
  | 'failed'
  | 'corrupt'
  | 'graphics_failed'
  | 'cancelled';

interface ShapeMessage {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  message: string;
  /** Present when another request may resolve the problem. */
  retryLabel?: string;
}

export const SHAPE_MESSAGES: Record<ShapeProblem, ShapeMessage> = {
  not_published: {
    icon: Hourglass,
    tone: 'primary',
    title: 'Your 3D shape isn’t quite ready yet',
    message:
      'We make it from your scan, and will email you when it’s time to place your rest.',
    retryLabel: 'Check again',
  },
  deleted: {
    icon: ShieldCheck,
    tone: 'primary',
    title: 'Your 3D shape has been deleted',
    message: 'We keep it for a limited time only, to protect your privacy.',
  },
  offline: {
    icon: WifiOff,
    tone: 'accent',
    title: 'You’re offline',
    message: 'Connect to the internet to load your 3D shape.',
    retryLabel: 'Try again',
  },
  failed: {
    icon: CloudAlert,
    tone: 'danger',
    title: 'We couldn’t load your 3D shape',
    message: 'Nothing has been lost. Please try again.',
    retryLabel: 'Try again',
  },
  corrupt: {
    icon: FileX,
    tone: 'danger',
    title: 'Your 3D shape arrived damaged',
    message: 'Downloading it again usually helps. If not, we’ll sort it out for you.',
    retryLabel: 'Download again',
  },
  graphics_failed: {
    icon: MonitorX,
    tone: 'danger',
    title: 'The 3D view couldn’t start',
    message: 'Nothing has been lost. Close other apps, then try again.',
    retryLabel: 'Try again',
  },
  cancelled: {
    icon: PackageX,
    tone: 'neutral',
    title: 'This order was cancelled',
    message: 'There’s no rest to place. Get in touch if that’s unexpected.',
  },
};
