import { type ReactElement, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { createStylesHook } from '../../theme';

interface ScrollAreaProps extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: Ref<ScrollView>;
  hasFooter: boolean;
}

/** A scroll view that draws a divider above the pinned footer while its content overflows. */
export function ScrollArea({
  hasFooter,
  onContentSizeChange,
  ...scrollViewProps
}: ScrollAreaProps): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight;

  return (
    <>
      <ScrollView
        tabIndex={0}
        persistentScrollbar
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => {
          setContentHeight(height);
          onContentSizeChange?.(width, height);
        }}
        {...scrollViewProps}
      />
      {hasFooter && (
        <View style={[styles.divider, isOverflowing && styles.visibleDivider]} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: 1 },
  visibleDivider: { backgroundColor: colors.border },
}));
