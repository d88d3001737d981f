import type { ReactElement } from 'react';
import { ContactSupportButton } from '../ContactSupportButton';
import { StatusIllustration } from '../illustrations/StatusIllustration';
import { Button, Screen, StateView } from '../ui';
import { SHAPE_MESSAGES, type ShapeProblem } from './shapeMessages';

interface ShapeProblemViewProps {
  problem: ShapeProblem;
  isRetrying: boolean;
  onRetry(): void;
  onBack(): void;
}

/** The whole screen when there is neither a shape nor a confirmed placement to show. */
export function ShapeProblemView({
  problem,
  isRetrying,
  onRetry,
  onBack,
}: ShapeProblemViewProps): ReactElement {
  const { icon, tone, title, message, retryLabel } = SHAPE_MESSAGES[problem];
  const nextStep =
    problem === 'deleted' ? ' Get in touch and we’ll arrange a new scan.' : '';
  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          {retryLabel && (
            <Button label={retryLabel} isBusy={isRetrying} onPress={onRetry} />
          )}
          <ContactSupportButton
            topic="My 3D shape"
            variant={retryLabel ? 'link' : 'primary'}
          />
        </>
      }
    >
      <StateView
        illustration={<StatusIllustration icon={icon} tone={tone} />}
        title={title}
        message={message + nextStep}
      />
    </Screen>
  );
}
