import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, sizes, spacing, useColors } from '../../theme';
import { Button } from './Button';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

interface ScreenProps extends Pick<ScrollViewProps, 'onContentSizeChange'> {
  title?: string;
  /** Shows the Back button. */
  onBack?(): void;
  /** Shown opposite the Back button, such as "Step 1 of 4". */
  stepLabel?: string;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh(): void };
  /** Pinned below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  stepLabel,
  refresh,
  footer,
  scrollViewRef,
  children,
  ...scrollViewProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = Math.max(insets.bottom, spacing.md);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so that inset is not needed above it.
      keyboardVerticalOffset={spacing.sm - bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {onBack && (
        <View style={[styles.column, styles.navigationBar]}>
          <Button
            label="Back"
            variant="link"
            icon={ChevronLeft}
            onPress={onBack}
            style={styles.backButton}
          />
          {stepLabel !== undefined && (
            <Text variant="overlayCaption" color="textSecondary">
              {stepLabel}
            </Text>
          )}
        </View>
      )}
      <ScrollArea
        ref={scrollViewRef}
        hasFooter={Boolean(footer)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          styles.content,
          !onBack && styles.contentWithoutNavigationBar,
          !footer && { paddingBottom: bottomInset },
        ]}
        refreshControl={
          refresh && (
            <RefreshControl
              refreshing={refresh.isRefreshing}
              onRefresh={refresh.onRefresh}
              tintColor={colors.primary}
            />
          )
        }
        {...scrollViewProps}
      >
        {title !== undefined && (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
        {children}
      </ScrollArea>
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.screenMargin,
  },
  navigationBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  backButton: { gap: spacing.xs, marginLeft: -6, paddingRight: spacing.md },
  content: { flexGrow: 1, gap: 14, paddingBottom: spacing.md },
  contentWithoutNavigationBar: { paddingTop: spacing.md },
  footer: { gap: spacing.sm, paddingTop: 12 },
}));
