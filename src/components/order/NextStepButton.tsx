import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import type { NextStep } from '../../domain/nextStep';
import { useUploadFailure } from '../../hooks/useUpload';
import type { RouteName } from '../../navigation/routes';
import { ContactSupportButton } from '../ContactSupportButton';
import { Button, type IconGlyph } from '../ui';

interface StepLink {
  label: string;
  icon: IconGlyph;
  route: RouteName;
}

const STEP_LINKS: Record<Exclude<NextStep, 'wait' | 'contact_support'>, StepLink> = {
  print_sheet: { label: 'Print your sheet', icon: Printer, route: 'PrintSheet' },
  start_scan: { label: 'Start your scan', icon: Video, route: 'ScanSubject' },
  resume_scan: { label: 'Finish your scan', icon: Video, route: 'Capture' },
  send_scan: { label: 'Send your scan', icon: CloudUpload, route: 'Review' },
  follow_upload: { label: 'View progress', icon: CloudUpload, route: 'Upload' },
  place_rest: { label: 'Place your rest', icon: Rotate3d, route: 'Placement' },
  view_placement: { label: 'View your placement', icon: Rotate3d, route: 'Placement' },
  manage_data: { label: 'Manage your data', icon: ShieldCheck, route: 'YourData' },
};

const FAILED_UPLOAD_LINK: StepLink = {
  label: 'See what to do',
  icon: CircleAlert,
  route: 'Upload',
};

interface NextStepButtonProps {
  nextStep: NextStep;
  isChecking: boolean;
  onCheckForUpdates(): void;
  onNavigate(route: RouteName): void;
}

export function NextStepButton({
  nextStep,
  isChecking,
  onCheckForUpdates,
  onNavigate,
}: NextStepButtonProps): ReactElement {
  const uploadFailure = useUploadFailure();
  if (nextStep === 'contact_support') {
    return <ContactSupportButton topic="My cancelled order" variant="primary" />;
  }
  if (nextStep === 'wait') {
    return (
      <Button
        label="Check for updates"
        icon={RefreshCw}
        isBusy={isChecking}
        onPress={onCheckForUpdates}
      />
    );
  }
  const { label, icon, route } =
    nextStep === 'follow_upload' && uploadFailure
      ? FAILED_UPLOAD_LINK
      : STEP_LINKS[nextStep];
  return <Button label={label} icon={icon} onPress={() => onNavigate(route)} />;
}
