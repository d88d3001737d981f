import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for a tap outside the sheet, Android's back button and VoiceOver's escape. */
  onClose(): void;
  children: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Uses the screens' background colour, for content that is made of cards. */
  hasCards?: boolean;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
  footer,
  hasCards = false,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.md }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            hasCards && styles.cardSheet,
            { paddingBottom: Math.max(insets.bottom, spacing.md) },
          ]}
        >
          <ScrollArea
            hasFooter={Boolean(footer)}
            bounces={false}
            contentContainerStyle={styles.content}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollArea>
          <View style={styles.footer}>{footer}</View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
    // In the dark scheme, the scrim alone does not separate the sheet from the screen.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  cardSheet: { backgroundColor: colors.background },
  content: { gap: spacing.md, padding: spacing.screenMargin, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: 12, paddingHorizontal: spacing.screenMargin },
}));
