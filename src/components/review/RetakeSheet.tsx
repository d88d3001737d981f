import Redo2 from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PASS_NUMBERS, type PassNumber } from '../../domain/scanSession';
import { BottomSheet, Button, Divider, IconTile, ListRow, Text } from '../ui';

const PASS_ICONS = { 1: Redo2, 2: Undo2 };

interface RetakeSheetProps {
  isVisible: boolean;
  /** The passes that can be retaken alone. */
  passNumbers: readonly PassNumber[];
  onRetake(passNumbers: readonly PassNumber[]): void;
  onClose(): void;
}

export function RetakeSheet({
  isVisible,
  passNumbers,
  onRetake,
  onClose,
}: RetakeSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="What shall we retake?"
      onClose={onClose}
      footer={<Button label="Cancel" variant="link" onPress={onClose} />}
    >
      <View>
        {passNumbers.map((passNumber) => (
          <View key={passNumber}>
            <ListRow
              leading={<IconTile icon={PASS_ICONS[passNumber]} />}
              title={`Only pass ${passNumber}`}
              subtitle="Nothing has moved"
              onPress={() => onRetake([passNumber])}
            />
            <Divider />
          </View>
        ))}
        <ListRow
          leading={<IconTile icon={Repeat} />}
          title="Both passes"
          subtitle="The player or the book has moved"
          onPress={() => onRetake(PASS_NUMBERS)}
        />
      </View>
      <Text variant="caption" color="textSecondary">
        The two passes must match, so retake both if anything has moved. The old recording
        is deleted straight away.
      </Text>
    </BottomSheet>
  );
}
