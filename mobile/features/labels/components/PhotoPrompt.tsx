import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Illustration } from '@/components/illustrations';
import { Button, Card, SummaryCard, Text } from '@/components/ui';
import type { PhotoSource } from '@/services';

const prompts = {
  first: {
    title: 'Photograph the ingredients',
    message: 'Fill the frame with the list, in even light. The photo stays on your phone.',
  },
  next: {
    title: 'Does the list go on?',
    message: 'Turn the bottle and add another photo. Its text joins the list.',
  },
  reading: {
    title: 'Reading the label…',
    message: 'This takes a moment. You can correct the text before it is checked.',
  },
};

interface PhotoPromptProps {
  hasText: boolean;
  isReading: boolean;
  onPickPhoto: (source: PhotoSource) => void;
}

export function PhotoPrompt({ hasText, isReading, onPickPhoto }: PhotoPromptProps): ReactElement {
  const idlePrompt = hasText ? prompts.next : prompts.first;
  const { title, message } = isReading ? prompts.reading : idlePrompt;

  const Container = hasText ? Card : SummaryCard;
  return (
    <Container className="gap-3">
      <View className="flex-row items-center gap-3">
        <Illustration name="label" width={88} />
        <View className="flex-1" aria-live="polite">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{message}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button
            label="Take photo"
            icon="camera-outline"
            size="small"
            variant={hasText ? 'tinted' : 'primary'}
            isLoading={isReading}
            onPress={() => onPickPhoto('camera')}
          />
        </View>
        <View className="grow">
          <Button
            label="Choose photo"
            icon="images-outline"
            size="small"
            variant="tinted"
            isDisabled={isReading}
            onPress={() => onPickPhoto('library')}
          />
        </View>
      </View>
    </Container>
  );
}
