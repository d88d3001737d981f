import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  spacing,
  type Tone,
  toneColors,
  useColors,
  useIsLargeText,
} from '../../theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  icon: IconGlyph;
  tone?: Tone;
  title?: string;
  message: string;
  /** Announces the notice to screen readers when it appears or changes. */
  isAlert?: boolean;
  action?: { label: string; onPress(): void };
}

export function Notice({
  icon,
  tone = 'primary',
  title,
  message,
  isAlert = false,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        isLargeText && styles.stackedNotice,
        { backgroundColor: colors[background] },
      ]}
    >
      <Icon glyph={icon} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="captionStrong" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={foreground}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: spacing.md, borderRadius: radii.md },
  stackedNotice: { flexDirection: 'column', gap: spacing.xs },
  text: { flexShrink: 1, gap: 2, paddingTop: 1 },
  // The padding makes a 48-point target; the margins keep it out of the layout.
  action: {
    alignSelf: 'flex-start',
    paddingVertical: 14,
    marginTop: -8,
    marginBottom: -14,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
