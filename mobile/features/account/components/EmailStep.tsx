import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import {
  Button,
  FormTextField,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, OFFLINE_MESSAGE } from '@/lib/api';

import { useSession } from '../hooks/useSession';
import { emailFormSchema } from '../signIn';
import { AccountHeading } from './AccountHeading';

interface EmailStepProps {
  initialEmail: string;
  /** A rejection is shown under the field. */
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactElement {
  const isOnline = useIsOnline();
  const isExpired = useSession().status === 'expired';
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useAsyncAction(() =>
    handleSubmit(({ email }) =>
      onSubmit(email).catch((error: unknown) =>
        setError('email', { message: getErrorMessage(error) }),
      ),
    )(),
  );

  return (
    <Screen
      header={<ScreenHeader title="Sign in" />}
      footer={
        <Button
          label="Send code"
          onPress={submission.run}
          isLoading={submission.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <AccountHeading title={isExpired ? 'Sign in again' : 'What’s your email?'}>
        {isExpired
          ? 'Your session has ended. All your work is still on this phone.'
          : 'We’ll send you a six-digit code. If you’re new, it also creates your account.'}
      </AccountHeading>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.run}
      />
      {isOnline ? (
        <ListGroup title="With an account">
          <ListRow
            icon="cloud-done-outline"
            title="Keep a backup"
            subtitle="Hours, journals and routines"
          />
          <ListRow
            icon="tablet-portrait-outline"
            tone="info"
            title="Use a second device"
            subtitle="Changes appear on both"
          />
        </ListGroup>
      ) : (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={OFFLINE_MESSAGE}
          message="Connect to sign in. Until then, your work is saved on this phone."
        />
      )}
    </Screen>
  );
}
