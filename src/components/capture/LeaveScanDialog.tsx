import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../ui';

interface LeaveScanDialogProps {
  isRecording: boolean;
  hasSavedPass: boolean;
}

function getMessage({ isRecording, hasSavedPass }: LeaveScanDialogProps): string {
  return [
    isRecording && 'The pass you are filming will be lost.',
    hasSavedPass &&
      'Your saved pass only counts while the player and the book stay still.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Asks before any navigation, Android's back button included, leaves a scan half done. */
export function LeaveScanDialog(props: LeaveScanDialogProps): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const shouldAsk = props.isRecording || props.hasSavedPass;
  usePreventRemove(shouldAsk, ({ data }) => setPendingAction(data.action));

  if (pendingAction && !shouldAsk) {
    setPendingAction(null);
  }

  function leaveScreen(): void {
    setPendingAction(null);
    navigation.dispatch(pendingAction!);
  }

  return (
    <ConfirmDialog
      isVisible={pendingAction !== null}
      title="Leave the scan?"
      message={getMessage(props)}
      confirmLabel="Leave"
      cancelLabel={props.isRecording ? 'Keep filming' : 'Stay'}
      isDestructive={props.isRecording}
      onConfirm={leaveScreen}
      onCancel={() => setPendingAction(null)}
    />
  );
}
