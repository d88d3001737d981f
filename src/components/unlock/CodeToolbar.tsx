import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CODE_LENGTH } from '../../domain/unlockCode';
import type { CodeInput } from '../../hooks/useCodeInput';
import { spacing } from '../../theme';
import { Button, Text } from '../ui';

interface CodeToolbarProps {
  input: CodeInput;
  isDisabled: boolean;
}

export function CodeToolbar({ input, isDisabled }: CodeToolbarProps): ReactElement {
  const characterCount = input.characters.length;
  return (
    <View style={styles.toolbar}>
      <Text variant="overlayCaption" color="textSecondary" style={styles.count}>
        {characterCount} of {CODE_LENGTH}
      </Text>
      {characterCount > 0 && (
        <Button
          label="Clear"
          variant="link"
          isDisabled={isDisabled}
          onPress={input.clear}
        />
      )}
      <Button
        label="Paste"
        variant="link"
        icon={ClipboardPaste}
        isDisabled={isDisabled}
        onPress={input.pasteFromClipboard}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  count: { flex: 1 },
});
