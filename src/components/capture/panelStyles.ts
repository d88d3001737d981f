import { StyleSheet } from 'react-native';
import { overlayColors, radii, spacing } from '../../theme';

/** Fills drawn on a dark panel. */
export const PANEL_FILLS = {
  tile: 'rgba(255, 255, 255, 0.1)',
  inactive: 'rgba(255, 255, 255, 0.32)',
};

export const panelStyles = StyleSheet.create({
  panel: {
    gap: 12,
    padding: spacing.md,
    borderRadius: radii.lg + 4,
    backgroundColor: overlayColors.panel,
  },
  compactPanel: { gap: spacing.sm, padding: 12, borderRadius: radii.lg },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 44,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.panel,
  },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
