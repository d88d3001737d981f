import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook, radii, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each pair. */
export function ListCard({
  children,
  ...viewProps
}: Omit<ViewProps, 'style'> & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.lg,
    padding: 18,
    boxShadow: '0 1px 3px rgba(12, 20, 18, 0.06)',
  },
  list: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.muted },
}));
