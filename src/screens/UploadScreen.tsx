import type { ReactElement } from 'react';
import { Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function UploadScreen({ navigation }: ScreenProps<'Upload'>): ReactElement {
  return (
    <Screen title="Upload" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
