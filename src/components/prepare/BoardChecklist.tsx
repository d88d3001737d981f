import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '../../theme';
import {
  CutIllustration,
  PrintIllustration,
  RulerIllustration,
  TapeIllustration,
} from '../illustrations/scan/boardSteps';
import { ListCard, ListRow } from '../ui';

const STEPS = [
  {
    Illustration: PrintIllustration,
    title: 'Print at 100%',
    subtitle: 'One-sided, with “Fit to page” off.',
  },
  {
    Illustration: RulerIllustration,
    title: 'Check that the line measures 100\u00A0mm',
    subtitle: 'If not, print it from a computer.',
  },
  {
    Illustration: CutIllustration,
    title: 'Cut out the board',
    subtitle: 'On page 2, along the dashed line.',
  },
  {
    Illustration: TapeIllustration,
    title: 'Tape all four corners',
    subtitle: 'Flat, on a hardcover book.',
  },
];

export function BoardChecklist(): ReactElement {
  const styles = useStyles();
  return (
    <ListCard>
      {STEPS.map(({ Illustration, ...text }) => (
        <ListRow
          key={text.title}
          {...text}
          leading={
            <View aria-hidden style={styles.tile}>
              <Illustration />
            </View>
          }
        />
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    width: 60,
    height: 60,
    borderRadius: radii.md,
    backgroundColor: colors.accentSoft,
  },
}));
