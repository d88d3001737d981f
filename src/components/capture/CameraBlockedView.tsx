import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import type { CameraBlocker } from '../../hooks/useCameraAccess';
import { useServices } from '../../services';
import { ContactSupportButton } from '../ContactSupportButton';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { Button, type IconGlyph, Notice, Screen, StateView } from '../ui';
import { CAPTURE_STEP_LABEL } from './CameraLayout';

interface BlockerContent {
  icon: IconGlyph;
  title: string;
  message: string;
  action: 'request' | 'settings' | 'retry' | null;
}

const OTHER_PHONE_ADVICE =
  'To use another phone, remove this order under Your data, then enter your code there.';

const BLOCKER_CONTENT: Record<CameraBlocker, BlockerContent> = {
  undetermined: {
    icon: Camera,
    title: 'Allow the camera',
    message:
      'We measure the shoulder from two short videos. They stay on this phone until you choose to send them.',
    action: 'request',
  },
  denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message:
      'We need the camera to measure the shoulder. In Settings, turn on Camera for Spalla, then come back here.',
    action: 'settings',
  },
  restricted: {
    icon: Lock,
    title: 'The camera is restricted',
    message:
      'Screen Time, or whoever manages this phone, has turned the camera off. Allow it in Settings, then come back here.',
    action: 'settings',
  },
  no_camera: {
    icon: CameraOff,
    title: 'We can’t find a camera',
    message: `The scan needs a camera on the back of the phone. ${OTHER_PHONE_ADVICE}`,
    action: null,
  },
  unsupported: {
    icon: Smartphone,
    title: 'This phone can’t scan',
    message: `It isn’t able to follow the board as you film. ${OTHER_PHONE_ADVICE}`,
    action: null,
  },
  model_failed: {
    icon: ScanLine,
    title: 'The scanner didn’t start',
    message:
      'The part of the app that finds the board didn’t load. Close any other apps and try again.',
    action: 'retry',
  },
  camera_failed: {
    icon: CameraOff,
    title: 'The camera stopped',
    message:
      'A pass you had finished is safe, but one you were filming needs doing again. Close other apps that use the camera.',
    action: 'retry',
  },
};

interface CameraBlockedViewProps {
  blocker: CameraBlocker;
  onRequestPermission(): void;
  onRetry(): void;
  onBack(): void;
}

/** The permission explainer, and each state in which the camera cannot be used. */
export function CameraBlockedView({
  blocker,
  onRequestPermission,
  onRetry,
  onBack,
}: CameraBlockedViewProps): ReactElement {
  const { openSettings } = useServices();
  const { icon, title, message, action } = BLOCKER_CONTENT[blocker];
  const isExplainer = action === 'request';

  return (
    <Screen
      onBack={onBack}
      stepLabel={CAPTURE_STEP_LABEL}
      footer={
        <>
          {isExplainer && <Button label="Continue" onPress={onRequestPermission} />}
          {action === 'settings' && (
            <Button label="Open Settings" icon={Settings} onPress={openSettings} />
          )}
          {action === 'retry' && (
            <Button label="Try again" icon={RotateCw} onPress={onRetry} />
          )}
          {!isExplainer && (
            <ContactSupportButton topic={title} variant={action ? 'link' : 'primary'} />
          )}
        </>
      }
    >
      <StateView
        illustration={
          <StatusIllustration icon={icon} tone={isExplainer ? 'primary' : 'accent'} />
        }
        title={title}
        message={message}
      >
        {(isExplainer || action === 'settings') && (
          <Notice
            icon={MicOff}
            title="No sound is recorded"
            message="Spalla never asks for the microphone."
          />
        )}
      </StateView>
    </Screen>
  );
}
