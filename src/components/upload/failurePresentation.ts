import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Hammer from 'lucide-react-native/icons/hammer';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Timer from 'lucide-react-native/icons/timer';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { RejectionReason } from '../../api/uploads';
import { MIN_FREE_BYTES } from '../../capture/storage';
import { formatMegabytes } from '../../domain/format';
import { isScanAllowed, type Order } from '../../domain/order';
import { MAX_PASS_DURATION_S, MIN_PASS_DURATION_S } from '../../domain/passQuality';
import type { PassNumber } from '../../domain/scanSession';
import type { Tone } from '../../theme';
import { getClosedOrderFailure, type UploadFailure } from '../../upload/failures';
import type { IconGlyph } from '../ui';

export type RecoveryAction =
  'retry' | 'resend' | 'retake' | 'scan_again' | 'delete' | 'contact_support' | 'go_back';

export interface FailurePresentation {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  message: string;
  /** The main action, then the alternative. */
  actions: [RecoveryAction, RecoveryAction];
}

const RETAKE_ADVICE = 'If the book or the player has moved since, scan again instead.';

function presentRejection(
  passNumber: PassNumber,
  reason: RejectionReason
): FailurePresentation {
  const presentDuration = (title: string, rule: string): FailurePresentation => ({
    icon: Timer,
    tone: 'danger',
    title,
    message: `${rule} Please retake it. ${RETAKE_ADVICE}`,
    actions: ['retake', 'scan_again'],
  });
  const presentDamage = (cause: string): FailurePresentation => ({
    icon: VideoOff,
    tone: 'danger',
    title: `We couldn’t use pass\u00A0${passNumber}`,
    message: `${cause} Your recording is safe on this phone, so you can send it again.`,
    actions: ['resend', 'retake'],
  });
  switch (reason) {
    case 'too_short':
      return presentDuration(
        `Pass ${passNumber} is too short`,
        `Each pass needs at least ${MIN_PASS_DURATION_S} seconds.`
      );
    case 'too_long':
      return presentDuration(
        `Pass ${passNumber} is too long`,
        `Each pass can last up to ${MAX_PASS_DURATION_S / 60} minutes.`
      );
    case 'checksum_mismatch':
      return presentDamage('It was damaged on the way to us.');
    case 'empty':
      return presentDamage('It arrived empty.');
    case 'no_video_track':
      return presentDamage('It arrived without a picture.');
    case 'damaged':
    case 'not_video':
      return presentDamage('The video that arrived won’t play.');
  }
}

function presentCause(failure: UploadFailure): FailurePresentation {
  switch (failure.kind) {
    case 'rejected':
      return presentRejection(failure.passNumber, failure.reason);
    case 'compression_failed':
      return {
        icon: VideoOff,
        tone: 'danger',
        title: `We couldn’t prepare pass\u00A0${failure.passNumber}`,
        message:
          'Your recordings are safe on this phone. Try again, and keep the app open.',
        actions: ['retry', 'retake'],
      };
    case 'no_space':
      return {
        icon: HardDrive,
        tone: 'accent',
        title: 'Your phone is full',
        message: `Your recordings are safe, but we need room to prepare them. Free up about ${formatMegabytes(MIN_FREE_BYTES)}, then come back.`,
        actions: ['retry', 'go_back'],
      };
    case 'file_missing':
      return {
        icon: FileX,
        tone: 'danger',
        title: `We can’t find pass\u00A0${failure.passNumber}`,
        message: `It’s no longer on this phone, so please retake it. ${RETAKE_ADVICE}`,
        actions: ['retake', 'scan_again'],
      };
    case 'processing_started':
      return {
        icon: Hammer,
        tone: 'accent',
        title: 'We’ve already started',
        message:
          'We’re building your rest from your earlier scan, so this one wasn’t sent. If the earlier one was wrong, let us know.',
        actions: ['contact_support', 'delete'],
      };
    case 'order_cancelled':
      return {
        icon: Ban,
        tone: 'neutral',
        title: 'This order was cancelled',
        message:
          'We can’t accept a scan for it. Your recordings stay on this phone until you delete them.',
        actions: ['contact_support', 'delete'],
      };
    case 'session_gone':
      return {
        icon: CloudOff,
        tone: 'accent',
        title: 'This scan can’t be sent',
        message:
          'Our copy was deleted, or replaced by another scan. Your recordings stay on this phone until you delete them.',
        actions: ['scan_again', 'delete'],
      };
    case 'unexpected':
      return {
        icon: CircleAlert,
        tone: 'danger',
        title: 'We couldn’t send your\u00A0scan',
        message:
          'Your recordings are safe on this phone. Try again, and let us know if it keeps happening.',
        actions: ['retry', 'contact_support'],
      };
  }
}

/** Once the order accepts no new scan, says so instead of suggesting a new recording. */
export function presentFailure(
  failure: UploadFailure,
  order: Order | undefined
): FailurePresentation {
  const presentation = presentCause(failure);
  const suggestsRecording = presentation.actions.some(
    (action) => action === 'retake' || action === 'scan_again'
  );
  return order && !isScanAllowed(order) && suggestsRecording
    ? presentCause(getClosedOrderFailure(order))
    : presentation;
}
