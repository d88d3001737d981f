import type { ReactElement } from 'react';
import { formatClock } from '../../domain/format';
import { LOCKOUT_DURATION_S } from '../../store/lockoutSlice';
import { ContactSupportButton } from '../ContactSupportButton';
import { Button, ProgressRing, Screen, StateView, Text } from '../ui';

export function LockoutView({ remainingS }: { remainingS: number }): ReactElement {
  const clock = formatClock(remainingS);
  return (
    <Screen
      footer={
        <>
          <Button label={`Try again in ${clock}`} isDisabled onPress={() => {}} />
          <ContactSupportButton topic="Too many tries" />
        </>
      }
    >
      <StateView
        title="Too many tries"
        message="To keep orders safe, unlocking is paused for 10 minutes. Meanwhile, look for the code in your order email."
        illustration={
          <ProgressRing
            fraction={remainingS / LOCKOUT_DURATION_S}
            label={`${clock} left`}
            color="accentGraphic"
          >
            <Text variant="figure">{clock}</Text>
            <Text variant="overlayCaption" color="textSecondary">
              {remainingS < 60 ? 'seconds left' : 'minutes left'}
            </Text>
          </ProgressRing>
        }
      />
    </Screen>
  );
}
