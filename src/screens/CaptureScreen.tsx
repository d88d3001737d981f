import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function CaptureScreen({ navigation }: ScreenProps<'Capture'>): ReactElement {
  return (
    <Screen title="Capture" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
