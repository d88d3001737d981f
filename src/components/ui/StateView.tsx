import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsLargeText } from '../../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface StateViewProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

/** An empty, blocked or finished state, centred in the free space of a Screen. */
export function StateView({
  illustration,
  title,
  message,
  children,
}: StateViewProps): ReactElement {
  const isLargeText = useIsLargeText();
  // Many short lines are hard to read when centred.
  const align = isLargeText ? 'left' : 'center';
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View style={!isLargeText && styles.illustration}>{illustration}</View>
      <Text variant="stateTitle" role="heading" align={align}>
        {title}
      </Text>
      <Text color="textSecondary" align={align}>
        {message}
      </Text>
      {children && <View style={styles.children}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  children: { gap: spacing.md, marginTop: spacing.md },
});
