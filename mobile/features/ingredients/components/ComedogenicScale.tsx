import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup, Text } from '@/components/ui';

import { MAX_COMEDOGENIC_RATING } from '../flags';

const RATING_LABELS = [
  'did not clog pores in tests',
  'very low',
  'low',
  'moderate',
  'high',
  'very high',
];

export function ComedogenicScale({ rating }: { rating: number | null }): ReactElement {
  return (
    <ListGroup title="Comedogenic rating">
      <View className="gap-3 py-4">
        <Text variant="rowTitle">
          {rating === null
            ? 'No published rating on file'
            : `${rating} of ${MAX_COMEDOGENIC_RATING}: ${RATING_LABELS[rating]}`}
        </Text>
        {rating !== null && (
          <View className="flex-row gap-1.5" aria-hidden>
            {RATING_LABELS.map((label, step) => (
              <View
                key={label}
                className={`flex-1 items-center rounded-full py-1 ${step === rating ? 'bg-text' : 'bg-surface-elevated'}`}
              >
                <Text variant="strong" color={step === rating ? 'background' : 'textMuted'}>
                  {step}
                </Text>
              </View>
            ))}
          </View>
        )}
        <Text variant="secondary">
          The scale runs from 0 to 5 and estimates how likely an ingredient is to clog pores. It
          comes from rabbit-ear tests of single ingredients, so it can’t predict how a finished
          product behaves on a face.
        </Text>
      </View>
    </ListGroup>
  );
}
