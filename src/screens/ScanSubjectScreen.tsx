import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ScanSubjectScreen({
  navigation,
}: ScreenProps<'ScanSubject'>): ReactElement {
  return (
    <Screen title="ScanSubject" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
