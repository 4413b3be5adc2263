import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Screen, Text, TextButton } from '@/components/ui';
import { DEFAULT_PROFILE, PathOptions, type Profile, profileCollection } from '@/features/profile';
import { useCommit } from '@/hooks/useCommit';
import { putRecord } from '@/store';

import { WelcomeHero } from '../components/WelcomeHero';
import type { OnboardingScreenProps } from '../routes';

export function WelcomeScreen({ navigation }: OnboardingScreenProps<'Welcome'>): ReactElement {
  const rootNavigation = useNavigation();
  const commit = useCommit();
  const [path, setPath] = useState<Profile['path']>('professional');

  const { run: continueOnboarding } = useAsyncAction(async () => {
    if (path === 'professional') navigation.navigate('CareerStage');
    else await commit(putRecord(profileCollection, { ...DEFAULT_PROFILE, path }));
  });

  return (
    <Screen
      isFullBleed
      scrollViewProps={{ bounces: false }}
      footer={
        <>
          <Button label="Continue" onPress={continueOnboarding} />
          <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-2">
            <Text variant="secondary">No account needed.</Text>
            <TextButton label="Import data" onPress={() => rootNavigation.navigate('ImportData')} />
          </View>
        </>
      }
    >
      <WelcomeHero onSignIn={() => rootNavigation.navigate('SignIn')} />
      <View className="gap-3 px-gutter">
        <Text variant="section" role="heading">
          How will you use Lamella?
        </Text>
        <PathOptions value={path} onChange={setPath} />
      </View>
    </Screen>
  );
}
