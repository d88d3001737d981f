import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ScanBriefingScreen({
  navigation,
}: ScreenProps<'ScanBriefing'>): ReactElement {
  return (
    <Screen title="ScanBriefing" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
