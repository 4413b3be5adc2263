import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { Avatar, BottomSheet, ListRow, SearchField, Text, useSheetAction } from '@/components/ui';
import { ME_ID } from '@/features/profile';

import { useClients } from '../hooks';

const MIN_SEARCHABLE_COUNT = 7;

interface PersonSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** Runs after the sheet has closed. */
  onSelect: (personId: string) => void;
}

export function PersonSheet({ onSelect, ...sheetProps }: PersonSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const clients = useClients(query);
  const { closeThenRun, runPendingAction } = useSheetAction(sheetProps.onClose);

  function selectPerson(personId: string): void {
    closeThenRun(() => onSelect(personId));
  }

  return (
    <BottomSheet {...sheetProps} isScrollable={false} onClosed={runPendingAction}>
      {(query !== '' || clients.length >= MIN_SEARCHABLE_COUNT) && (
        <SearchField label="Search clients" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={clients}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow title="Me" icon="person-outline" onPress={() => selectPerson(ME_ID)} />
        }
        ListEmptyComponent={
          <Text variant="secondary" className="py-3">
            {query ? 'No client by that name.' : 'Clients you add in the Journal appear here.'}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            leading={<Avatar name={item.displayName} size="small" />}
            onPress={() => selectPerson(item.id)}
          />
        )}
      />
    </BottomSheet>
  );
}
