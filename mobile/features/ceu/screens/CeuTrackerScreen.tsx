import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  ListGroupItem,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '@/components/ui';
import { ContentFallback } from '@/features/content';
import { useRecords } from '@/store';

import { EntryGroup, EntryRow } from '../components/EntryRow';
import { ProgressCard } from '../components/ProgressCard';
import { StateRuleCard } from '../components/StateRuleCard';
import { TrackerNotices } from '../components/TrackerNotices';
import { TrackerSettings } from '../components/TrackerSettings';
import { useCeuSummary } from '../hooks/useCeuInputs';
import { useShareHoursCard } from '../hooks/useShareHoursCard';
import type { CeuSummary } from '../rules/summary';
import { ceuEntryCollection } from '../schema';

function TrackerHeader(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title="CEU Tracker"
      trailing={
        <IconButton icon="add" label="Log hours" onPress={() => navigation.navigate('CeuEntry')} />
      }
    />
  );
}

/** Hours can be logged before the first download, when no rule or period is known yet. */
function TrackerWithoutRules(): ReactElement {
  const entries = useRecords(ceuEntryCollection);
  return (
    <Screen header={<TrackerHeader />}>
      <ContentFallback isCompact={entries.length > 0} />
      <EntryGroup title="Your hours" entries={entries} />
    </Screen>
  );
}

interface TrackerProps {
  summary: CeuSummary;
  isCurrentPeriod: boolean;
}

function Tracker({ summary, isCurrentPeriod }: TrackerProps): ReactElement {
  const navigation = useNavigation();
  const shareCard = useShareHoursCard(summary);
  const { countedEntries, studyEntries, period, stateRule } = summary;
  const hasEntries = countedEntries.length + studyEntries.length > 0;
  const earlierAction = { label: 'Earlier', onPress: () => navigation.navigate('CeuPeriods') };

  return (
    <Screen
      isScrollable={false}
      header={isCurrentPeriod ? <TrackerHeader /> : <ScreenHeader title="Earlier period" />}
      footer={
        hasEntries ? (
          <Button
            label="Print card"
            icon="print-outline"
            isLoading={shareCard.isPending}
            onPress={shareCard.run}
          />
        ) : (
          <Button label="Log a class" icon="add" onPress={() => navigation.navigate('CeuEntry')} />
        )
      }
    >
      <FlatList
        data={countedEntries}
        windowSize={5}
        contentContainerClassName="px-gutter pb-6 pt-1"
        // The goal sheet is a descendant. With the keyboard open, this list would consume its
        // first tap, and Android would dismiss it by detaching the clipped footer.
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View className="gap-4 pb-4">
            <ProgressCard summary={summary} />
            {isCurrentPeriod && <TrackerNotices summary={summary} />}
            {period && isCurrentPeriod ? (
              <SectionHeader title="This period" action={earlierAction} />
            ) : (
              <SectionHeader title="Your hours" />
            )}
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={countedEntries.length}>
            <EntryRow entry={item} />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="hours"
            title="No hours yet."
            message="Pass an accredited course in Learn, or log a class you took elsewhere."
          />
        }
        ListFooterComponent={
          <View className="gap-4 pt-4">
            <EntryGroup title="After your expiration date" entries={summary.entriesAfterExpiry} />
            <EntryGroup title="Study hours" entries={studyEntries} />
            {isCurrentPeriod && <TrackerSettings summary={summary} />}
            {stateRule && <StateRuleCard rule={stateRule} />}
          </View>
        }
      />
    </Screen>
  );
}

export function CeuTrackerScreen({
  route,
}: StaticScreenProps<{ periodIndex: number } | undefined>): ReactElement {
  const periodIndex = route.params?.periodIndex ?? 0;
  const summary = useCeuSummary(periodIndex);
  return summary ? (
    <Tracker summary={summary} isCurrentPeriod={periodIndex === 0} />
  ) : (
    <TrackerWithoutRules />
  );
}
