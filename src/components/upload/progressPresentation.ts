import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Film from 'lucide-react-native/icons/film';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { formatMegabytes, formatPercent } from '../../domain/format';
import type { PassNumber } from '../../domain/scanSession';
import type { ColorName, Tone } from '../../theme';
import { estimateRemainingS, type UploadProgress } from '../../upload/status';
import type { IconGlyph } from '../ui';

interface PhasePresentation {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  /** Shown under the percentage, unless the remaining time is known. */
  caption: string;
}

export const PHASE_PRESENTATIONS: Record<UploadProgress['phase'], PhasePresentation> = {
  compressing: {
    icon: Film,
    tone: 'primary',
    title: 'Preparing your scan',
    caption: 'compressing',
  },
  sending: {
    icon: CloudUpload,
    tone: 'primary',
    title: 'Sending your scan',
    caption: 'sending',
  },
  offline: {
    icon: WifiOff,
    tone: 'accent',
    title: 'Waiting for a connection',
    caption: 'no connection',
  },
  retrying: {
    icon: RefreshCw,
    tone: 'accent',
    title: 'Reconnecting',
    caption: 'reconnecting',
  },
  checking: {
    icon: ScanSearch,
    tone: 'primary',
    title: 'Checking your scan',
    caption: 'nearly there',
  },
};

/** The colour of the ring and the bars: amber while sending is paused. */
export function getProgressColor(tone: Tone): ColorName {
  return tone === 'accent' ? 'accentGraphic' : 'primary';
}

/** Returns null while the remaining time is unknown. */
export function formatRemainingTime(progress: UploadProgress): string | null {
  const remainingS = estimateRemainingS(progress);
  if (remainingS === null) {
    return null;
  }
  if (remainingS < 50) {
    return `about ${Math.max(Math.ceil(remainingS / 10), 1) * 10}\u00A0s left`;
  }
  const minutes = Math.round(remainingS / 60);
  return minutes < 60 ? `about ${minutes}\u00A0min left` : 'over an hour left';
}

export function formatProgress(fraction: number): string {
  return formatPercent(fraction * 100);
}

interface PassPresentation {
  icon: IconGlyph;
  tone: Tone;
  subtitle: string;
  /** Omitted when the pass has no progress bar. */
  fraction?: number;
}

export function presentPass(
  progress: UploadProgress,
  passNumber: PassNumber
): PassPresentation {
  const pass = progress.passes[passNumber];
  if (pass.stage === 'queued') {
    return { icon: Clock, tone: 'neutral', subtitle: 'Waiting' };
  }
  if (pass.stage === 'compressing') {
    const { fraction } = pass;
    const subtitle = `Compressing · ${formatProgress(fraction)}`;
    return { icon: Film, tone: 'primary', subtitle, fraction };
  }
  const size = formatMegabytes(pass.bytesTotal);
  const fraction = pass.bytesSent / pass.bytesTotal;
  const sentSize = pass.bytesSent ? parseFloat(formatMegabytes(pass.bytesSent)) : 0;
  const amount = `${sentSize} of ${size}`;
  if (fraction === 1) {
    return { icon: Check, tone: 'success', subtitle: `Sent · ${size}` };
  }
  if (progress.phase === 'sending' && progress.passNumber === passNumber) {
    return {
      icon: CloudUpload,
      tone: 'primary',
      subtitle: `Sending · ${amount}`,
      fraction,
    };
  }
  return fraction === 0
    ? { icon: Clock, tone: 'neutral', subtitle: `Ready to send · ${size}` }
    : { icon: Pause, tone: 'accent', subtitle: `Paused · ${amount}`, fraction };
}
