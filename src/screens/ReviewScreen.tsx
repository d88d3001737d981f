import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ReviewScreen({ navigation }: ScreenProps<'Review'>): ReactElement {
  return (
    <Screen title="Review" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
