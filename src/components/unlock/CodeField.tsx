import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { CODE_GROUP_LENGTH, CODE_LENGTH, isCodeSymbol } from '../../domain/unlockCode';
import type { CodeInput } from '../../hooks/useCodeInput';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from '../ui';

const GROUP_INDEXES = [0, 1, 2];
const CELL_INDEXES = [0, 1, 2, 3];

function CodeCell({
  character,
  isNext,
}: {
  character?: string;
  isNext: boolean;
}): ReactElement {
  const styles = useStyles();
  const isInvalid = character !== undefined && !isCodeSymbol(character);
  return (
    <View style={[styles.cell, isInvalid && styles.invalidCell]}>
      {character === undefined ? (
        <View style={isNext ? styles.caret : styles.dot} />
      ) : (
        <Text variant="code" color={isInvalid ? 'danger' : 'text'}>
          {character}
        </Text>
      )}
    </View>
  );
}

interface CodeFieldProps {
  input: CodeInput;
  hasError: boolean;
  isReadOnly: boolean;
  onSubmit(): void;
}

/** One transparent TextInput over three drawn groups of four characters. */
export function CodeField({
  input,
  hasError,
  isReadOnly,
  onSubmit,
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { characters } = input;
  const activeGroupIndex = Math.floor(
    Math.min(characters.length, CODE_LENGTH - 1) / CODE_GROUP_LENGTH
  );

  return (
    <View>
      <View aria-hidden style={styles.groups}>
        {GROUP_INDEXES.map((groupIndex) => (
          <View
            key={groupIndex}
            style={[
              styles.group,
              isFocused &&
                groupIndex === activeGroupIndex &&
                !hasError &&
                styles.activeGroup,
              hasError && styles.errorGroup,
            ]}
          >
            {CELL_INDEXES.map((cellIndex) => {
              const index = groupIndex * CODE_GROUP_LENGTH + cellIndex;
              return (
                <CodeCell
                  key={index}
                  character={characters[index]}
                  isNext={isFocused && index === characters.length}
                />
              );
            })}
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Order code"
        accessibilityHint="12 letters and digits from your order email"
        value={input.text}
        onChangeText={(text) => !isReadOnly && input.changeText(text)}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        caretHidden
        keyboardType="ascii-capable"
        enterKeyHint="go"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  groups: { flexDirection: 'row', gap: spacing.sm },
  group: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    height: 62,
    paddingHorizontal: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.md,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeGroup: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}, 0 0 0 5px ${colors.primarySoft}`,
  },
  errorGroup: { borderColor: colors.danger },
  cell: {
    flex: 1,
    maxWidth: 22,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  invalidCell: { borderBottomColor: colors.danger },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  caret: {
    width: 2,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  // iOS ignores touches on a view with less opacity. The tiny font puts the cursor
  // at the end of the text wherever the field is tapped.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
