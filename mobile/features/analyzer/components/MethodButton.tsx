import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet, Button, IconButton, Text } from '@/components/ui';

const TITLE = 'How scores work';

const explanations = {
  'What is measured':
    'Congestion comes from small red marks and pores, photodamage from dark spots and uneven pigment, and aging markers from lines. Tap a score to see its marks.',
  'Reading a score':
    'Scores run from 0 to 100, and lower is clearer. Up to 33 is low, 34 to 66 is moderate, and 67 or more is high.',
  'What counts as progress':
    'Two photos of the same skin never score exactly alike. A change counts only when it is larger than that variation and both photos are of good quality.',
  Limits:
    'Makeup, filters, stubble and freckles move the scores. No expert has graded them. Show any new or changing spot to a medical professional.',
};

export function MethodButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  return (
    <>
      <IconButton icon="information" label={TITLE} onPress={() => setIsVisible(true)} />
      <BottomSheet
        title={TITLE}
        isVisible={isVisible}
        onClose={closeSheet}
        footer={<Button label="Got it" onPress={closeSheet} />}
      >
        {Object.entries(explanations).map(([heading, text]) => (
          <View key={heading}>
            <Text variant="rowTitle">{heading}</Text>
            <Text variant="secondary">{text}</Text>
          </View>
        ))}
      </BottomSheet>
    </>
  );
}
