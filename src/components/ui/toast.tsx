import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStylesHook, radii, spacing } from '../../theme';
import { Text } from './Text';

const VISIBILITY_TIME_MS = 5000;

export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message, visibilityTime: VISIBILITY_TIME_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ message }: { message?: string }): ReactElement {
  return (
    <View style={useStyles().toast}>
      <Text variant="overlayLabel" color="background" align="center">
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) => isVisible && <ToastMessage message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} type="message" topOffset={insets.top + spacing.sm} />
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    marginHorizontal: spacing.screenMargin,
    paddingHorizontal: spacing.screenMargin,
    paddingVertical: 14,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    boxShadow: '0 6px 20px rgba(12, 20, 18, 0.25)',
  },
}));
