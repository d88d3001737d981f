import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ContactSupportButton } from '../components/ContactSupportButton';
import { StatusIllustration } from '../components/illustrations/StatusIllustration';
import { Button, Screen, StateView } from '../components/ui';

/** Shown when rendering throws or the stored state cannot be read. */
export function FailureScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={() => resetErrorBoundary()} />
          <ContactSupportButton topic="The app stopped working" />
        </>
      }
    >
      <StateView
        illustration={<StatusIllustration icon={TriangleAlert} tone="danger" />}
        title="Something went wrong"
        message="Your order and recordings have not been changed. Try again, or contact us if this keeps happening."
      />
    </Screen>
  );
}
