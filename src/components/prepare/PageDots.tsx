import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';

interface PageDotsProps {
  pageIndex: number;
  pageCount: number;
}

export function PageDots({ pageIndex, pageCount }: PageDotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.dots}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
