import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import {
  Avatar,
  EmptyState,
  IconButton,
  ListGroup,
  ListGroupItem,
  ListRow,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '@/components/ui';
import { useClients } from '@/features/people';
import { ME_ID } from '@/features/profile';
import { useToday } from '@/hooks/clock';
import { formatCount } from '@/lib/text';

import { describeActivity } from '../activity';
import { useActivityIndex } from '../hooks/records';

function PersonalJournalRow(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const activity = useActivityIndex().get(ME_ID);
  return (
    <ListGroup>
      <ListRow
        title="Me"
        subtitle={activity ? describeActivity(activity, today) : 'Your own photos and notes'}
        icon="person-outline"
        onPress={() => navigation.navigate('Client', { personId: ME_ID })}
      />
    </ListGroup>
  );
}

export function ClientList(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const hasClients = useClients().length > 0;
  const matches = useClients(query);
  const activityIndex = useActivityIndex();
  const addAction = {
    label: 'Add client',
    icon: 'add',
    onPress: () => navigation.navigate('ClientForm'),
  } as const;

  if (!hasClients) {
    return (
      <Screen header={<ScreenHeader variant="tab" title="Journal" />}>
        <EmptyState
          illustration="journal"
          title="Add your first client."
          message="Keep photos, notes and routines together, and show progress side by side."
          action={addAction}
        />
        <PersonalJournalRow />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader variant="tab" title="Journal" trailing={<IconButton {...addAction} />} />
      }
    >
      <View className="px-gutter pb-3 pt-1">
        <SearchField label="Search clients" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={matches}
        windowSize={5}
        contentContainerClassName="grow px-gutter pb-6"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View className="gap-5 pb-2 pt-1">
            {query.trim() === '' && <PersonalJournalRow />}
            {matches.length > 0 && (
              <Text variant="overline" role="heading">
                {formatCount(matches.length, 'client')}
              </Text>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title="No client by that name"
            message="Check the spelling, or add them as a new client."
            action={addAction}
          />
        }
        renderItem={({ item: client, index }) => (
          <ListGroupItem index={index} count={matches.length}>
            <ListRow
              title={client.displayName}
              subtitle={describeActivity(activityIndex.get(client.id), today)}
              leading={<Avatar name={client.displayName} />}
              onPress={() => navigation.navigate('Client', { personId: client.id })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
