import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheet } from '../../hooks/useSheet';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { Button, Card, SegmentedControl, showToast } from '../ui';
import { SheetPreview } from './SheetPreview';

const PAPER_OPTIONS = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
] as const;

export function SheetCard(): ReactElement {
  const { printPdf, sharePdf, crashReporter } = useServices();
  const sheet = useSheet();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isDisabled = sheet.status !== 'ready' || isDialogOpen;

  function openSystemDialog(
    open: (path: string) => Promise<void>,
    failureMessage: string
  ): void {
    setIsDialogOpen(true);
    open(sheet.path)
      .catch((error) => {
        crashReporter.captureError(error);
        showToast(failureMessage);
      })
      .finally(() => setIsDialogOpen(false));
  }

  return (
    <Card style={styles.card}>
      <SheetPreview sheet={sheet} />
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={sheet.paper}
        onChange={sheet.choosePaper}
      />
      <View style={styles.actions}>
        <Button
          label="Print"
          variant="secondary"
          icon={Printer}
          isDisabled={isDisabled}
          onPress={() =>
            openSystemDialog(
              printPdf,
              'We couldn’t print. Use Share to send the sheet to a computer.'
            )
          }
          style={styles.action}
        />
        <Button
          label="Share"
          variant="secondary"
          icon={Share}
          isDisabled={isDisabled}
          onPress={() =>
            openSystemDialog(sharePdf, 'We couldn’t share the sheet. Please try again.')
          }
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 12 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
