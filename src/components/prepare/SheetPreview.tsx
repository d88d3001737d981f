import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { PAPER_SIZES_MM } from '../../domain/paper';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Sheet } from '../../hooks/useSheet';
import { useServices } from '../../services';
import { createStylesHook, lightColors, radii, spacing, useColors } from '../../theme';
import { Button, Icon, Text, Touchable, useAnnouncement } from '../ui';
import { ViewerModal } from '../ViewerModal';

const PREVIEW_HEIGHT = 172;
const PAGE_HEIGHT = 148;
const PAGE_NUMBERS = [1, 2];
const LOADING_LABEL = 'Loading your sheet';

function SheetLoading(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={LOADING_LABEL}
      style={[styles.panel, styles.message]}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="caption" color="textSecondary" align="center">
        {LOADING_LABEL}
      </Text>
    </View>
  );
}

function SheetFailure({ onRetry }: { onRetry(): void }): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const title = isOnline ? 'We couldn’t load your sheet' : 'You’re offline';
  useAnnouncement(title);
  return (
    <View role="alert" style={[styles.panel, styles.message]}>
      <Icon glyph={isOnline ? CloudAlert : WifiOff} color="accent" size={28} />
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      {isOnline ? (
        <Button label="Try again" variant="link" onPress={onRetry} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          Connect to the internet once to get your sheet. It then stays on this phone.
        </Text>
      )}
    </View>
  );
}

export function SheetPreview({ sheet }: { sheet: Sheet }): ReactElement {
  const styles = useStyles();
  const { PdfViewer } = useServices();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const { width, height } = PAPER_SIZES_MM[sheet.paper];

  if (sheet.status === 'loading') {
    return <SheetLoading />;
  }
  if (sheet.status === 'failed') {
    return <SheetFailure onRetry={sheet.reload} />;
  }
  const viewerProps = { path: sheet.path, onError: sheet.reportUnreadable };
  return (
    <>
      <Touchable
        aria-label="View the sheet"
        onPress={() => setIsEnlarged(true)}
        style={[styles.panel, styles.pages]}
      >
        {PAGE_NUMBERS.map((pageNumber) => (
          <View
            key={`${sheet.paper}-${pageNumber}`}
            style={[styles.page, { aspectRatio: width / height }]}
          >
            <PdfViewer {...viewerProps} pageNumber={pageNumber} />
          </View>
        ))}
        <View style={styles.enlargeBadge}>
          <Icon glyph={Maximize2} color="primary" size={15} />
        </View>
      </Touchable>
      {isEnlarged && (
        <ViewerModal title="Your sheet" onClose={() => setIsEnlarged(false)}>
          <PdfViewer {...viewerProps} />
        </ViewerModal>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    minHeight: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.muted,
  },
  message: { gap: spacing.xs, padding: spacing.md },
  pages: { flexDirection: 'row', gap: 12 },
  page: {
    height: PAGE_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: spacing.xs,
    backgroundColor: lightColors.surface,
    boxShadow: '0 2px 8px rgba(12, 20, 18, 0.16)',
  },
  enlargeBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
