import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { Button, IconTile, ListCard, ListRow, Screen, StateView } from '../ui';

export function UploadDoneView({ onBack }: { onBack(): void }): ReactElement {
  return (
    <Screen footer={<Button label="Back to your order" onPress={onBack} />}>
      <StateView
        illustration={<StatusIllustration icon={Check} tone="success" />}
        title="Your scan has arrived"
        message="Thank you. Both passes are safely with us."
      >
        <ListCard>
          <ListRow
            title="Next, you place your rest"
            subtitle="We’ll email you when it’s time."
            leading={<IconTile icon={Mail} />}
          />
          <ListRow
            title="Removed from this phone"
            subtitle="Our copy is only for your rest."
            leading={<IconTile icon={ShieldCheck} />}
          />
        </ListCard>
      </StateView>
    </Screen>
  );
}
