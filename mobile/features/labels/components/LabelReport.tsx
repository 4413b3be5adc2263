import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { ListGroupItem, SingleChoiceChips, Text, useToast } from '@/components/ui';
import type { Person } from '@/features/people';
import type { Ingredient } from '@/lib/ingredients';

import { type CheckedEntry, checkEntries } from '../checkEntries';
import { correctEntry } from '../correctEntry';
import { buildFilterOptions, type EntryFilter } from '../entryFilters';
import type { LabelEntry } from '../schema';
import { CloseNamesSheet } from './CloseNamesSheet';
import { EntryRow } from './EntryRow';
import { ReportSummary } from './ReportSummary';

interface LabelReportProps {
  title: string;
  entries: LabelEntry[];
  person: Person;
  onChangePerson: (personId: string) => void;
  /** Resolves to false when the change could not be stored. */
  onChangeEntries: (entries: LabelEntry[]) => Promise<boolean>;
}

export function LabelReport({
  entries,
  onChangeEntries,
  ...summaryProps
}: LabelReportProps): ReactElement {
  const { id: personId, sensitivities } = summaryProps.person;
  const navigation = useNavigation();
  const showToast = useToast();
  const [filter, setFilter] = useState<EntryFilter>('all');
  const [unknownEntry, setUnknownEntry] = useState<CheckedEntry>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const checkedEntries = useMemo(
    () => checkEntries(entries, sensitivities ?? []),
    [entries, sensitivities],
  );
  const filterOptions = buildFilterOptions(checkedEntries);
  // A filter disappears with its last entry, such as the last Unknown once it is corrected.
  const selectedOption = filterOptions.find(({ value }) => value === filter);
  const visibleEntries = selectedOption?.entries ?? checkedEntries;

  function openEntry(checkedEntry: CheckedEntry): void {
    if (checkedEntry.ingredient) {
      navigation.navigate('Ingredient', { inci: checkedEntry.ingredient.inci, personId });
    } else {
      setUnknownEntry(checkedEntry);
      setIsSheetVisible(true);
    }
  }

  async function applyCorrection(ingredient: Ingredient): Promise<void> {
    setIsSheetVisible(false);
    const correctedEntries = entries.map((entry, index) =>
      index === unknownEntry?.index ? correctEntry(entry, ingredient) : entry,
    );
    if (!(await onChangeEntries(correctedEntries))) return;
    showToast({
      message: `Corrected to ${ingredient.inci}.`,
      action: { label: 'Undo', onPress: () => onChangeEntries(entries) },
    });
  }

  return (
    <>
      <FlatList
        data={visibleEntries}
        keyExtractor={({ index }) => String(index)}
        contentContainerClassName="px-gutter pb-3"
        // The person sheet is a descendant, so this list would otherwise consume its first tap.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <ReportSummary {...summaryProps} entries={checkedEntries} />
            <SingleChoiceChips
              label="Show"
              options={filterOptions}
              value={selectedOption?.value ?? 'all'}
              onChange={setFilter}
              isScrollable
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="caption" className="pt-4 text-center">
            We can’t check amounts, what is inside a fragrance blend, or anything missing from the
            text.
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={visibleEntries.length}>
            <EntryRow checkedEntry={item} onPress={() => openEntry(item)} />
          </ListGroupItem>
        )}
      />
      <CloseNamesSheet
        text={unknownEntry?.name ?? ''}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={applyCorrection}
      />
    </>
  );
}
