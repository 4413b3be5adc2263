import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState, ListGroupItem, Screen, ScreenHeader, SearchField } from '@/components/ui';
import { normalizeSearchText } from '@/lib/text';

import { ScanRow } from '../components/ScanRow';
import { useLabelScans } from '../hooks/useLabelScans';

export function SavedScansScreen({
  route,
}: StaticScreenProps<{ personId?: string } | undefined>): ReactElement {
  const personId = route.params?.personId;
  const navigation = useNavigation();
  const scans = useLabelScans();
  const [query, setQuery] = useState('');
  const header = <ScreenHeader title="Saved scans" />;

  if (scans.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="label"
          title="No saved scans yet"
          message="Save a scan to check it again later, even offline."
          action={{
            label: 'Scan a label',
            icon: 'scan-outline',
            onPress: () => navigation.navigate('LabelScanner', { personId }, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  const searchText = normalizeSearchText(query);
  const visibleScans = scans.filter(({ productName }) =>
    normalizeSearchText(productName).includes(searchText),
  );
  return (
    <Screen header={header} isScrollable={false}>
      <View className="px-gutter pb-4 pt-1">
        <SearchField label="Search saved scans" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={visibleScans}
        windowSize={5}
        contentContainerClassName="grow px-gutter pb-6"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title="No scan by that name"
            message="Try one word of the product’s name."
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={visibleScans.length}>
            <ScanRow scan={item} personId={personId} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
