import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function PlacementScreen({ navigation }: ScreenProps<'Placement'>): ReactElement {
  return (
    <Screen title="Placement" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
