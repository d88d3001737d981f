import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ColorSchemeOverride, darkColors, spacing } from '../theme';
import { IconButton, Text } from './ui';

interface ViewerModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Shows a document or a video on the whole screen, for as long as it is mounted. */
export function ViewerModal({
  title,
  onClose,
  children,
}: ViewerModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <StatusBar barStyle="light-content" />
      <ColorSchemeOverride value="dark">
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.viewer,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="overlayHeading" role="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          <View style={styles.fill}>{children}</View>
        </View>
      </ColorSchemeOverride>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
