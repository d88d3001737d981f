import { type ReactElement, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { ContactSupportButton } from '../components/ContactSupportButton';
import { Button, Notice, type NoticeProps, Screen, Text } from '../components/ui';
import { BrandHeader } from '../components/unlock/BrandHeader';
import { CodeField } from '../components/unlock/CodeField';
import { CodeToolbar } from '../components/unlock/CodeToolbar';
import { LockoutView } from '../components/unlock/LockoutView';
import { LostCodeSheet } from '../components/unlock/LostCodeSheet';
import { SignedOutNotices } from '../components/unlock/SignedOutNotices';
import {
  getCodeProblemNotice,
  getFailureNotice,
  getPasteProblemNotice,
  OFFLINE_NOTICE,
} from '../components/unlock/unlockNotices';
import { type CodeInput, useCodeInput } from '../hooks/useCodeInput';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../hooks/useIsOnline';
import { useLockoutRemainingS } from '../hooks/useLockout';
import { type UnlockFailure, useUnlock } from '../hooks/useUnlock';
import { useAppSelector } from '../store/hooks';
import { selectHasRecordings } from '../store/scansSlice';
import { spacing } from '../theme';

const RETRYABLE_FAILURES: UnlockFailure['kind'][] = [
  'timeout',
  'unreachable',
  'server',
  'keychain',
];

function selectNotice(
  input: CodeInput,
  failure: UnlockFailure | null,
  isOnline: boolean
): NoticeProps | null {
  if (input.pasteProblem) {
    return getPasteProblemNotice(input.pasteProblem);
  }
  if (input.problem) {
    return getCodeProblemNotice(input.problem);
  }
  if (!isOnline) {
    return OFFLINE_NOTICE;
  }
  return failure && failure.kind !== 'offline' ? getFailureNotice(failure) : null;
}

export function UnlockScreen(): ReactElement {
  const input = useCodeInput();
  const { failure, isSubmitting, submitCode } = useUnlock(input.code);
  const lockoutRemainingS = useLockoutRemainingS();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSignedOut = useAppSelector(
    (state) => state.auth.isTokenRevoked || selectHasRecordings(state)
  );
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const [fieldOffsetY, setFieldOffsetY] = useState(0);

  if (lockoutRemainingS > 0) {
    return <LockoutView remainingS={lockoutRemainingS} />;
  }

  const notice = selectNotice(input, failure, isOnline);
  const isRetry = failure !== null && RETRYABLE_FAILURES.includes(failure.kind);
  const isSupportOffered = failure !== null && failure.kind !== 'offline';

  function handleSubmit(): void {
    // An earlier paste's notice would hide the server's answer.
    input.clearPasteProblem();
    submitCode();
  }

  /** Brings the field and the notice below it into view when space is short. */
  function revealField(): void {
    if (notice || isKeyboardVisible) {
      scrollViewRef.current?.scrollTo({ y: fieldOffsetY - spacing.md });
    }
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      onContentSizeChange={revealField}
      footer={
        <>
          <Button
            label={isRetry ? 'Retry' : 'Continue'}
            isDisabled={!input.code || !isOnline}
            isBusy={isSubmitting}
            onPress={handleSubmit}
          />
          {isSupportOffered && <ContactSupportButton topic="Unlocking my order" />}
          {!isSupportOffered && !isKeyboardVisible && (
            <Button
              label="Can’t find your code?"
              variant="link"
              onPress={() => setIsHelpVisible(true)}
            />
          )}
        </>
      }
    >
      {!isKeyboardVisible && <BrandHeader isCompact={isSignedOut} />}
      <SignedOutNotices />
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          Enter your code
        </Text>
        <Text color="textSecondary">12 characters, from your order email.</Text>
      </View>
      <View onLayout={({ nativeEvent }) => setFieldOffsetY(nativeEvent.layout.y)}>
        <CodeField
          input={input}
          hasError={notice?.tone === 'danger'}
          isReadOnly={isSubmitting}
          onSubmit={handleSubmit}
        />
      </View>
      <CodeToolbar input={input} isDisabled={isSubmitting} />
      {notice && <Notice isAlert {...notice} />}
      <LostCodeSheet isVisible={isHelpVisible} onClose={() => setIsHelpVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginVertical: spacing.xs },
});
