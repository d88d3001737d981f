import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { PANEL_FILLS } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

interface ArrangementButtonProps {
  isDisabled?: boolean;
  onPress(): void;
}

export function ArrangementButton({
  isDisabled,
  onPress,
}: ArrangementButtonProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <Touchable
      aria-label="Show me where the book goes"
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon glyph={CircleQuestionMark} color="primary" />
      {!isCompact && (
        <Text variant="overlayCaption" color="primary" style={styles.label}>
          Show me
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: PANEL_FILLS.tile,
  },
  label: { fontWeight: '600' },
});
