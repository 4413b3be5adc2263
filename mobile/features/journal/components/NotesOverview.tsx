import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, EmptyState, Icon, Text } from '@/components/ui';
import type { Person } from '@/features/people';

import { useGeneralNotes } from '../hooks/records';
import { getNoteWording } from '../noteWording';

interface NotesOverviewProps {
  person: Person;
  hasVisitNotes: boolean;
}

/** The content above the visit notes. */
export function NotesOverview({ person, hasVisitNotes }: NotesOverviewProps): ReactElement {
  const navigation = useNavigation();
  const generalNotes = useGeneralNotes(person.id);
  const wording = getNoteWording(person);

  return (
    <>
      <Card
        className="gap-1"
        onPress={() => navigation.navigate('GeneralNotes', { personId: person.id })}
      >
        <View className="flex-row items-center gap-3">
          <Text variant="rowTitle" className="flex-1">
            General notes
          </Text>
          <Icon name="create-outline" color="primaryText" />
        </View>
        {generalNotes ? (
          <Text color="textMuted" numberOfLines={8}>
            {generalNotes}
          </Text>
        ) : (
          <Text variant="secondary">{wording.generalPrompt}</Text>
        )}
      </Card>
      {!hasVisitNotes && (
        <EmptyState
          isCompact
          illustration="bookmarks"
          title={`No ${wording.noun}s yet`}
          message={wording.datedPrompt}
        />
      )}
    </>
  );
}
