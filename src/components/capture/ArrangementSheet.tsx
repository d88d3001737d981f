import type { ReactElement } from 'react';
import { BOOK_ARRANGEMENTS_TITLE, BookArrangements } from '../prepare/BookArrangements';
import { BottomSheet, Button } from '../ui';

interface ArrangementSheetProps {
  isVisible: boolean;
  onClose(): void;
}

/** The briefing's drawings of the two arrangements, shown over the camera. */
export function ArrangementSheet({
  isVisible,
  onClose,
}: ArrangementSheetProps): ReactElement {
  return (
    <BottomSheet
      hasCards
      isVisible={isVisible}
      title={BOOK_ARRANGEMENTS_TITLE}
      onClose={onClose}
      footer={<Button label="Back to the camera" onPress={onClose} />}
    >
      <BookArrangements />
    </BottomSheet>
  );
}
