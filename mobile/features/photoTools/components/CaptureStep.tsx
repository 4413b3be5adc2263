import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  type IconName,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  SummaryCard,
  Text,
} from '@/components/ui';
import { formatPossessive, PersonPicker, PersonSheet } from '@/features/people';

import type { PhotoTool } from '../hooks/usePhotoTool';
import { ConsentGate } from './ConsentGate';

const PERSON_QUESTION = 'Whose photo is it?';

export interface CaptureGuide {
  title: string;
  description: string;
  illustration: ReactElement;
  tips: readonly { icon: IconName; title: string; subtitle: string }[];
  privacyNote: string;
}

interface CaptureActionsProps {
  tool: PhotoTool;
  /** Disables the tool, and is shown in place of its buttons. */
  disabledReason?: string;
}

function CaptureActions({
  tool,
  disabledReason,
  onChoosePerson,
}: CaptureActionsProps & { onChoosePerson: () => void }): ReactElement {
  const takePhoto = (): void => tool.pickPhoto('camera');

  if (disabledReason) return <Button label={disabledReason} isDisabled onPress={takePhoto} />;
  if (!tool.person) return <Button label="Choose a person" onPress={onChoosePerson} />;
  return (
    <ConsentGate person={tool.person}>
      <Button
        label="Take a photo"
        icon="camera-outline"
        isLoading={tool.isBusy}
        onPress={takePhoto}
      />
      <Button
        label="Choose from library"
        variant="outline"
        isDisabled={tool.isBusy}
        onPress={() => tool.pickPhoto('library')}
      />
    </ConsentGate>
  );
}

interface CaptureStepProps extends CaptureActionsProps {
  header: ReactElement;
  guide: CaptureGuide;
}

/** A tool's first step: whose photo it is, their consent, a short guide, then camera or library. */
export function CaptureStep({ header, guide, ...actionProps }: CaptureStepProps): ReactElement {
  const { person, personId, selectPerson } = actionProps.tool;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen
      header={header}
      footer={<CaptureActions {...actionProps} onChoosePerson={() => setIsSheetVisible(true)} />}
    >
      <View className="gap-3">
        <PersonPicker label={PERSON_QUESTION} personId={personId} onChange={selectPerson} />
        {person && !person.hasPhotoConsent && (
          <Notice
            tone="warning"
            icon="shield-checkmark-outline"
            message={`Record ${formatPossessive(person)} consent before you analyze or store a photo.`}
          />
        )}
        <SummaryCard className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Text variant="section" role="heading">
              {guide.title}
            </Text>
            <Text variant="secondary">{guide.description}</Text>
          </View>
          {guide.illustration}
        </SummaryCard>
        <ListGroup>
          {guide.tips.map((tip) => (
            <ListRow key={tip.title} {...tip} />
          ))}
        </ListGroup>
        <Text variant="caption" className="text-center">
          {guide.privacyNote}
        </Text>
      </View>
      <PersonSheet
        title={PERSON_QUESTION}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={selectPerson}
      />
    </Screen>
  );
}
