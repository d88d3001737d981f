import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { PassNumber } from '../../domain/scanSession';
import { Button } from '../ui';

interface ReviewActionsProps {
  faultyPassNumbers: readonly PassNumber[];
  onSend(): void;
  onRetake(): void;
}

/** Send is the primary action of a valid scan, and Retake that of a faulty one. */
export function ReviewActions({
  faultyPassNumbers,
  onSend,
  onRetake,
}: ReviewActionsProps): ReactElement {
  if (faultyPassNumbers.length === 0) {
    return (
      <>
        <Button label="Send" icon={CloudUpload} onPress={onSend} />
        <Button label="Retake" variant="secondary" icon={RotateCcw} onPress={onRetake} />
      </>
    );
  }
  const passesLabel =
    faultyPassNumbers.length === 1 ? `pass ${faultyPassNumbers[0]}` : 'both passes';
  return (
    <>
      <Button label={`Retake ${passesLabel}`} icon={RotateCcw} onPress={onRetake} />
      <Button label="Send" variant="secondary" isDisabled onPress={onSend} />
    </>
  );
}
