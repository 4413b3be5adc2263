import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, Notice, Screen, Text, useTheme } from '@/components/ui';
import { useSession } from '@/features/account';
import { AnnotatedPhoto, fitViewport, type PhotoTool } from '@/features/photoTools';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';

import type { AnalysisAttempt } from '../hooks/useAnalysisAttempt';
import { AnalyzerHeader } from './AnalyzerHeader';

function AttemptStatus({ isPending, failure }: AnalysisAttempt): ReactElement | null {
  const { colors } = useTheme();
  const { isSignedIn } = useSession();

  if (isPending) {
    return (
      <View aria-live="polite" className="items-center gap-1 pt-2">
        <ActivityIndicator aria-hidden size="large" color={colors.primary} className="mb-2" />
        <Text variant="section">Measuring the skin</Text>
        <Text variant="secondary" className="text-center">
          Forehead, cheeks, nose, chin and under-eyes
        </Text>
      </View>
    );
  }
  if (failure) return <Notice tone="danger" title={failure.title} message={failure.message} />;
  if (isSignedIn) return null;
  return (
    <Notice
      tone="info"
      title="Sign in to continue"
      message="The analyzer needs an account. This photo hasn’t left your phone."
    />
  );
}

interface AttemptStepProps {
  attempt: AnalysisAttempt;
  tool: PhotoTool;
}

/** A photo that has no result yet: it is being measured, was refused, or awaits a retry. */
export function AttemptStep({ attempt, tool }: AttemptStepProps): ReactElement {
  const isOnline = useIsOnline();
  const { photo, failure, isPending } = attempt;
  const canSubmit = failure?.canRetry ?? true;
  const { isSignedIn } = useSession();
  const firstSubmitLabel = isSignedIn ? 'Analyze photo' : 'Sign in and analyze';
  const submitLabel = failure ? 'Try again' : firstSubmitLabel;
  const aspectRatio = photo.image.width / photo.image.height;

  const footer = (
    <>
      {canSubmit && (
        <Button
          label={isOnline ? submitLabel : OFFLINE_MESSAGE}
          isDisabled={!isOnline || tool.isBusy}
          onPress={attempt.resubmitPhoto}
        />
      )}
      <Button
        label="Use another photo"
        variant={canSubmit ? 'outline' : 'primary'}
        isLoading={tool.isBusy}
        onPress={tool.chooseSource}
      />
    </>
  );

  return (
    <Screen header={<AnalyzerHeader />} footer={!isPending && footer}>
      {/* A portrait photo is narrowed, so that it is no taller than the screen is wide. */}
      <View className="self-center" style={{ width: `${100 * Math.min(aspectRatio, 1)}%` }}>
        <AnnotatedPhoto
          image={photo.image}
          viewport={fitViewport(photo.image, [], aspectRatio)}
          label="The photo you chose"
        />
      </View>
      <AttemptStatus {...attempt} />
    </Screen>
  );
}
