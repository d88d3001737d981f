import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import type { ScanSubject } from '../../domain/scanSession';
import { useIsLargeText } from '../../theme';
import { BottomSheet, Button, Checkbox, Notice, SegmentedControl, Text } from '../ui';

type OtherSubject = Exclude<ScanSubject, 'self'>;

const PERSON_OPTIONS = [
  { value: 'other_adult', label: 'Adult' },
  { value: 'child', label: 'Child' },
] as const;

const PERMISSION_LABELS: Record<OtherSubject, string> = {
  other_adult: 'I have their permission',
  child: "I have their parent's or guardian's permission",
};

interface ConsentSheetProps {
  isVisible: boolean;
  onConfirm(subject: OtherSubject): void;
  onClose(): void;
}

export function ConsentSheet({
  isVisible,
  onConfirm,
  onClose,
}: ConsentSheetProps): ReactElement {
  const [subject, setSubject] = useState<OtherSubject>('other_adult');
  const [hasPermission, setHasPermission] = useState(false);
  // Large text pushes the checkbox out of view.
  const hasHint = useIsLargeText() && !hasPermission;

  function changeSubject(newSubject: OtherSubject): void {
    if (newSubject !== subject) {
      setSubject(newSubject);
      setHasPermission(false);
    }
  }

  function closeSheet(): void {
    setHasPermission(false);
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Ask before you film"
      onClose={closeSheet}
      footer={
        <>
          {hasHint && (
            <Text variant="overlayCaption" color="textSecondary" align="center">
              Read on, then tick the box.
            </Text>
          )}
          <Button
            label="Continue"
            isDisabled={!hasPermission}
            onPress={() => onConfirm(subject)}
          />
        </>
      }
    >
      <SegmentedControl
        label="Who you are filming"
        options={PERSON_OPTIONS}
        value={subject}
        onChange={changeSubject}
      />
      <Notice
        icon={ShieldCheck}
        message="The video shows their face and has no sound. It is used only to build the rest, never to train AI."
      />
      <Checkbox
        label={PERMISSION_LABELS[subject]}
        isChecked={hasPermission}
        onChange={setHasPermission}
      />
    </BottomSheet>
  );
}
