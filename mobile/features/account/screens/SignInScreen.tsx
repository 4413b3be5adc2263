import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useToast } from '@/components/ui';
import { selectIsBackupEnabled } from '@/features/sync';
import { ApiError } from '@/lib/api';
import { useAppStore } from '@/store';

import { BackupConsentStep } from '../components/BackupConsentStep';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { RestoreStep } from '../components/RestoreStep';
import { useSession } from '../hooks/useSession';
import { requestSignInCode, signIn } from '../signIn';

const RESEND_INTERVAL_MS = 60_000;

type Step = 'email' | 'code' | 'consent' | 'restore';

/** Returns to the screen that opened it, which stays mounted underneath. */
export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const session = useSession();
  const showToast = useToast();
  const [step, setStep] = useState<Step>('email');
  const [sentCode, setSentCode] = useState({ email: session.email ?? '', resendAtMs: 0 });

  const closeScreen = useCallback((): void => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  async function sendCode(email: string): Promise<void> {
    await store.dispatch(requestSignInCode(email));
    setSentCode({ email, resendAtMs: Date.now() + RESEND_INTERVAL_MS });
  }

  async function submitEmail(email: string): Promise<void> {
    // The next step's KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    const isAlreadySent = email === sentCode.email && Date.now() < sentCode.resendAtMs;
    if (!isAlreadySent) {
      await sendCode(email).catch((error: unknown) => {
        // At a send limit, the user can still enter the code that was sent earlier.
        if (!(error instanceof ApiError && error.code === 'too_many_codes')) throw error;
        setSentCode({ email, resendAtMs: 0 });
        showToast({ message: error.message, tone: 'info' });
      });
    }
    setStep('code');
  }

  async function verifyCode(code: string): Promise<void> {
    await store.dispatch(signIn(sentCode.email, code));
    setSentCode({ ...sentCode, resendAtMs: 0 });
    const needsConsent = session.status === 'guest' && !selectIsBackupEnabled(store.getState());
    setStep(needsConsent ? 'consent' : 'restore');
  }

  if (session.isSignedIn && step === 'consent') return <BackupConsentStep onDone={closeScreen} />;
  if (session.isSignedIn && step === 'restore') return <RestoreStep onDone={closeScreen} />;
  if (step === 'code') {
    return (
      <CodeStep
        {...sentCode}
        onSubmit={verifyCode}
        onResend={() => sendCode(sentCode.email)}
        onBack={() => setStep('email')}
      />
    );
  }
  return <EmailStep initialEmail={sentCode.email} onSubmit={submitEmail} />;
}
