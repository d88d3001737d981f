import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function YourDataScreen({ navigation }: ScreenProps<'YourData'>): ReactElement {
  return (
    <Screen title="YourData" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
