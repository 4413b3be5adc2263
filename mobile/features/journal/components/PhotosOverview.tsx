import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card, EmptyState, Notice, Text, TextButton } from '@/components/ui';
import { formatPossessive, type Person } from '@/features/people';
import type { Photo } from '@/features/photos';
import { useCommit } from '@/hooks/useCommit';
import { useAppDispatch } from '@/store';

import { planConsentWithdrawal } from '../deletion';
import { choosePhotoPair, formatInterval, getPhotoDate } from '../timeline';
import { WithdrawConsentSheet } from './DeletionSheets';
import { SideBySide } from './SideBySide';

/** One phone can add a photo offline while another withdraws consent. */
function MissingConsentNotice({ person }: { person: Person }): ReactElement {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="warning"
        title="No photo consent on file"
        message="These photos were added while consent was being withdrawn on another phone."
        action={{ label: 'Delete these photos', onPress: () => setIsConfirming(true) }}
      />
      <WithdrawConsentSheet
        clientId={person.id}
        name={person.name}
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => commit(...dispatch(planConsentWithdrawal(person.id)))}
      />
    </>
  );
}

interface PhotosOverviewProps {
  person: Person;
  /** Newest first. */
  photos: readonly Photo[];
}

/** The content above the photo timeline. */
export function PhotosOverview({ person, photos }: PhotosOverviewProps): ReactElement {
  const navigation = useNavigation();
  const pair = choosePhotoPair(photos);

  if (photos.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="journal"
        title="No photos yet"
        message={
          person.hasPhotoConsent
            ? 'Start with one of clean skin, facing a window.'
            : `You’ll be asked for ${formatPossessive(person)} consent before the first one.`
        }
      />
    );
  }
  if (!person.hasPhotoConsent) return <MissingConsentNotice person={person} />;
  if (!pair) {
    return (
      <Notice
        title="One more photo to compare"
        message="Use the same light, distance and angle, so that only the skin changes."
      />
    );
  }
  return (
    <Card padding="none" className="px-2.5 pt-2.5">
      <SideBySide pair={pair} isCompact />
      <View className="flex-row items-center gap-3 px-1.5">
        <Text variant="rowTitle" className="flex-1 py-2">
          {formatInterval(getPhotoDate(pair.before), getPhotoDate(pair.after))}
        </Text>
        <TextButton
          label={photos.length > 2 ? 'Compare others' : 'Compare'}
          onPress={() => navigation.navigate('Compare', { personId: person.id })}
        />
      </View>
    </Card>
  );
}
