import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  type CaptureGuide,
  CaptureStep,
  PhotoToolFrame,
  usePhotoTool,
} from '@/features/photoTools';
import { PremiumGate } from '@/features/premium';
import { useIsOnline } from '@/hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '@/lib/api';

import { AnalyzerHeader } from '../components/AnalyzerHeader';
import { AttemptStep } from '../components/AttemptStep';
import { FramedFace } from '../components/FramedFace';
import { ResultStep } from '../components/ResultStep';
import { useAnalysisAttempt } from '../hooks/useAnalysisAttempt';

const guide: CaptureGuide = {
  title: 'One photo, three scores',
  description: 'Use the same spot and light each time, so results compare.',
  illustration: <FramedFace width={92} skinTone="tan" hairStyle="bun" hairColor="black" />,
  tips: [
    { icon: 'sunny-outline', title: 'Face a window', subtitle: 'Soft, even light and no flash' },
    {
      icon: 'water-outline',
      title: 'Show bare skin',
      subtitle: 'Hair back; no makeup, glasses or filter',
    },
    {
      icon: 'scan-outline',
      title: 'Fill the frame',
      subtitle: 'One relaxed face, looking straight on',
    },
  ],
  privacyNote: 'The photo is measured on our server and not kept there.',
};

function SkinAnalyzer({ personId }: { personId: string | undefined }): ReactElement {
  const isOnline = useIsOnline();
  const { attempt, startAttempt } = useAnalysisAttempt();
  const tool = usePhotoTool(personId, startAttempt);

  function renderStep(): ReactElement {
    // Another phone can withdraw consent at any step.
    if (!attempt || !tool.person?.hasPhotoConsent) {
      return (
        <CaptureStep
          header={<AnalyzerHeader />}
          guide={guide}
          tool={tool}
          disabledReason={isOnline ? undefined : OFFLINE_MESSAGE}
        />
      );
    }
    if (!attempt.measurement) return <AttemptStep attempt={attempt} tool={tool} />;
    return <ResultStep photo={attempt.photo} measurement={attempt.measurement} tool={tool} />;
  }

  return (
    <PhotoToolFrame tool={tool} hasUnsavedWork={attempt?.measurement !== undefined}>
      {renderStep()}
    </PhotoToolFrame>
  );
}

export function SkinAnalyzerScreen({
  route,
}: StaticScreenProps<{ personId?: string } | undefined>): ReactElement {
  return (
    <PremiumGate>
      <SkinAnalyzer personId={route.params?.personId} />
    </PremiumGate>
  );
}
