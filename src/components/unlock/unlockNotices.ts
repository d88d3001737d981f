import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { CodeProblem } from '../../domain/unlockCode';
import type { PasteProblem } from '../../hooks/useCodeInput';
import type { UnlockFailure } from '../../hooks/useUnlock';
import type { NoticeProps } from '../ui';

const MAX_QUOTED_LENGTH = 8;

const LOOKALIKE_HINTS: Record<string, string> = {
  O: 'Could it be a Q or a D?',
  '0': 'Could it be a Q or a D?',
  I: 'Could it be an L, a J or a T?',
  '1': 'Could it be an L or a 7?',
};

export const OFFLINE_NOTICE: NoticeProps = {
  icon: WifiOff,
  tone: 'accent',
  title: 'Connect to the internet to unlock',
  message: 'Your code stays here until you’re back online.',
};

export function getCodeProblemNotice(problem: CodeProblem): NoticeProps {
  const appearance = { icon: CircleAlert, tone: 'danger' } as const;
  switch (problem.kind) {
    case 'lookalike':
      return {
        ...appearance,
        title: `“${problem.character}” can’t be right`,
        message: `Codes never use O, 0, I or 1. ${LOOKALIKE_HINTS[problem.character]}`,
      };
    case 'symbol':
      return {
        ...appearance,
        title: `“${problem.character}” can’t be right`,
        message: 'Codes only use the letters A to Z and the digits 2 to 9.',
      };
    case 'too_long':
      return {
        ...appearance,
        title: 'That’s more than 12 characters',
        message: `“${problem.excess.slice(0, MAX_QUOTED_LENGTH)}” is left over at the end. Check the code against your order email.`,
      };
  }
}

const PASTE_PROBLEM_TEXTS: Record<PasteProblem, { title: string; message: string }> = {
  empty: {
    title: 'Nothing to paste',
    message: 'Copy the code from your order email first.',
  },
  unreadable: {
    title: 'We couldn’t paste',
    message: 'Allow Spalla to paste, or type the code instead.',
  },
  no_code: {
    title: 'No code in what you pasted',
    message: 'Copy just the 12 characters from your order email.',
  },
  several_codes: {
    title: 'More than one code in what you pasted',
    message: 'Copy only the code for the order you want to open.',
  },
};

export function getPasteProblemNotice(problem: PasteProblem): NoticeProps {
  return { icon: ClipboardX, tone: 'accent', ...PASTE_PROBLEM_TEXTS[problem] };
}

function describeAttempts(attemptsRemaining: number): string {
  const tries = attemptsRemaining === 1 ? '1 try' : `${attemptsRemaining} tries`;
  return `${tries} left before a 10-minute pause.`;
}

export function getFailureNotice(failure: UnlockFailure): NoticeProps {
  switch (failure.kind) {
    case 'not_recognised':
      return {
        icon: CircleAlert,
        tone: 'danger',
        title: 'Code not recognised',
        message: `Check it against your order email.\n${describeAttempts(failure.attemptsRemaining)}`,
      };
    case 'already_used':
      return {
        icon: Smartphone,
        tone: 'danger',
        title: 'Already used on another device',
        message: `Remove the order from that device under Your data, or contact support and we’ll move it for you.\n${describeAttempts(failure.attemptsRemaining)}`,
      };
    case 'offline':
      return OFFLINE_NOTICE;
    case 'timeout':
      return {
        icon: Clock,
        tone: 'accent',
        title: 'That took too long',
        message: 'Check your connection, then retry. It won’t use up an extra try.',
      };
    case 'unreachable':
      return {
        icon: WifiOff,
        tone: 'accent',
        title: 'We couldn’t reach Spalla',
        message: 'Check your connection, then retry. It won’t use up an extra try.',
      };
    case 'server':
      return {
        icon: CloudAlert,
        tone: 'accent',
        title: 'Something went wrong at our end',
        message: 'Please retry in a moment. It won’t use up an extra try.',
      };
    case 'keychain':
      return {
        icon: KeyRound,
        tone: 'accent',
        title: 'This phone couldn’t save your order',
        message:
          'Its secure storage isn’t available. Restart the phone, then retry with the same code.',
      };
  }
}
