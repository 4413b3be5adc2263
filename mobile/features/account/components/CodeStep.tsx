import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  CodeInput,
  Screen,
  ScreenHeader,
  Text,
  TextButton,
  useToast,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAVE_FAILED_MESSAGE } from '@/hooks/useCommit';
import { ApiError } from '@/lib/api';

import { useRemainingSeconds } from '../hooks/useRemainingSeconds';
import { AccountHeading } from './AccountHeading';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  /** When the server accepts another send, in milliseconds since the epoch. */
  resendAtMs: number;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({
  email,
  resendAtMs,
  onSubmit,
  onResend,
  onBack,
}: CodeStepProps): ReactElement {
  const showToast = useToast();
  const remainingSeconds = useRemainingSeconds(resendAtMs);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submission = useAsyncAction(async (submittedCode: string) => {
    if (submittedCode.length < CODE_LENGTH) return setErrorMessage('Enter all six digits.');
    return onSubmit(submittedCode).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'invalid_code') setCode('');
      setErrorMessage(error.message);
    });
  }, SAVE_FAILED_MESSAGE);

  function changeCode(nextCode: string): void {
    if (nextCode === code) return;
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH) void submission.run(nextCode);
  }

  const resend = useAsyncAction(async () => {
    await onResend();
    changeCode('');
    showToast({ message: 'A new code is on its way.' });
  });

  return (
    <Screen
      header={<ScreenHeader title="Sign in" onBack={onBack} />}
      footer={
        <Button
          label="Verify code"
          onPress={() => submission.run(code)}
          isLoading={submission.isPending}
        />
      }
    >
      <AccountHeading icon="mail-unread-outline" title="Check your email">
        Enter the six-digit code we sent to{'\n'}
        <Text variant="rowTitle">{email}</Text>
      </AccountHeading>
      <CodeInput label="Six-digit code" value={code} onChange={changeCode} error={errorMessage} />
      <View className="items-center">
        <Text variant="secondary" className="text-center">
          It works for 10 minutes. Not there? Check spam.
        </Text>
        {remainingSeconds > 0 ? (
          <Text
            variant="label"
            color="textMuted"
            className="py-3"
          >{`Send a new code in ${remainingSeconds} s`}</Text>
        ) : (
          <TextButton label="Send a new code" onPress={resend.run} isDisabled={resend.isPending} />
        )}
      </View>
    </Screen>
  );
}
