import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard } from '@/components/ui';

import type { Profile } from '../schema';

interface PathOptionsProps {
  value: Profile['path'];
  onChange: (path: Profile['path']) => void;
}

export function PathOptions({ value, onChange }: PathOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Path" className="gap-3">
      <OptionCard
        title="Professional"
        subtitle="Courses, CEU hours, clients"
        icon="ribbon-outline"
        isSelected={value === 'professional'}
        onPress={() => onChange('professional')}
      />
      <OptionCard
        title="Personal"
        subtitle="Routines, habits, progress"
        icon="leaf-outline"
        tone="tertiary"
        isSelected={value === 'personal'}
        onPress={() => onChange('personal')}
      />
    </View>
  );
}
