import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Circle, G } from 'react-native-svg';

import { Face } from '@/components/illustrations';
import { ScreenHeader } from '@/components/ui';
import { palette } from '@/constants/theme';
import {
  type CaptureGuide,
  CaptureStep,
  PhotoToolFrame,
  type ToolPhoto,
  usePhotoTool,
} from '@/features/photoTools';

import { ColorSteps, SCREEN_TITLE } from '../components/ColorSteps';

const guide: CaptureGuide = {
  title: 'Find the undertone',
  description: 'Sample the skin in a photo, and see which color corrects it.',
  illustration: (
    <Face width={92} skinTone="light" hairStyle="curls" hairColor="auburn" marks="redness">
      <G fill="none" stroke={palette.white} strokeWidth={3}>
        <Circle cx={63} cy={117} r={8} />
        <Circle cx={100} cy={101} r={8} />
      </G>
    </Face>
  ),
  tips: [
    { icon: 'sunny-outline', title: 'Use daylight', subtitle: 'By a window, with the lamps off' },
    {
      icon: 'document-outline',
      title: 'Include something white',
      subtitle: 'Paper or a towel beside the face',
    },
    {
      icon: 'water-outline',
      title: 'Show a bare jaw',
      subtitle: 'No makeup, self-tanner or filter',
    },
  ],
  privacyNote: 'Colors are measured on your phone, even offline.',
};

export function ColorAnalyzerScreen({
  route,
}: StaticScreenProps<{ personId?: string } | undefined>): ReactElement {
  const [photo, setPhoto] = useState<ToolPhoto>();
  const tool = usePhotoTool(route.params?.personId, setPhoto);
  return (
    <PhotoToolFrame tool={tool} hasUnsavedWork={photo !== undefined}>
      {photo ? (
        <ColorSteps key={photo.image.uri} photo={photo} tool={tool} />
      ) : (
        <CaptureStep header={<ScreenHeader title={SCREEN_TITLE} />} guide={guide} tool={tool} />
      )}
    </PhotoToolFrame>
  );
}
