import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import {
  Button,
  EmptyState,
  OptionCard,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '@/components/ui';
import { type StateCode, stateNames } from '@/constants/states';
import { DEFAULT_PROFILE, profileCollection } from '@/features/profile';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommit } from '@/hooks/useCommit';
import { putRecord } from '@/store';

import { StepIntroduction } from '../components/StepIntroduction';
import type { OnboardingScreenProps } from '../routes';
import { searchStates } from '../searchStates';

export function HomeStateScreen({ route }: OnboardingScreenProps<'HomeState'>): ReactElement {
  const { careerStage } = route.params;
  const commit = useCommit();
  const [query, setQuery] = useState('');
  const [state, setState] = useState<StateCode | null>(null);
  const matchingStates = searchStates(query);
  const finishSetup = useAsyncAction(() =>
    commit(
      putRecord(profileCollection, {
        ...DEFAULT_PROFILE,
        path: 'professional',
        careerStage,
        state,
      }),
    ),
  );

  function selectState(code: StateCode): void {
    Keyboard.dismiss();
    setState(code);
  }

  return (
    <Screen
      header={<ScreenHeader title="Step 2 of 2" />}
      footer={
        <Button
          label={state ? `Continue with ${stateNames[state]}` : 'Choose your state'}
          isDisabled={state === null}
          isLoading={finishSetup.isPending}
          onPress={finishSetup.run}
        />
      }
    >
      <StepIntroduction
        progress={1}
        title="Which is your home state?"
        message="Its board sets the hours you need to renew."
      />
      <SearchField label="Search states" value={query} onChangeText={setQuery} />
      {matchingStates.length === 0 ? (
        <EmptyState
          isCompact
          illustration="search"
          title="No state by that name"
          message="Check the spelling, or type its two-letter code."
        />
      ) : (
        <View role="radiogroup" aria-label="Home state" className="gap-2">
          {matchingStates.map((code) => (
            <OptionCard
              key={code}
              title={stateNames[code]}
              trailing={<Text variant="secondary">{code}</Text>}
              isSelected={code === state}
              onPress={() => selectState(code)}
            />
          ))}
        </View>
      )}
    </Screen>
  );
}
