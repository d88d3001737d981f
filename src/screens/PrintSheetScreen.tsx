import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function PrintSheetScreen({
  navigation,
}: ScreenProps<'PrintSheet'>): ReactElement {
  return (
    <Screen title="PrintSheet" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
