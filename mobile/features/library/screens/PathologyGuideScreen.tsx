import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { SectionList, View } from 'react-native';

import {
  Badge,
  EmptyState,
  IconButton,
  ListGroupItem,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SingleChoiceChips,
  Text,
} from '@/components/ui';
import { MissingContentScreen, type PathologyEntry, useContent } from '@/features/content';

import { ArticleGrid } from '../components/ArticleCards';
import { PATHOLOGY_SCOPE_TEXT, pathologyActions } from '../pathologyActions';

const TITLE = 'Pathology guide';
const ALL = 'all';

const actionOptions = [
  { value: ALL, label: 'All' },
  ...Object.entries(pathologyActions).map(([value, { label }]) => ({ value, label })),
];

function EntryRow({ entry }: { entry: PathologyEntry }): ReactElement {
  const navigation = useNavigation();
  const { label, tone, icon } = pathologyActions[entry.action];
  return (
    <ListRow
      title={entry.name}
      onPress={() => navigation.navigate('PathologyEntry', { entryId: entry.id })}
    >
      <Text variant="secondary" numberOfLines={2}>
        {entry.summary}
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-1.5">
        <Badge label={label} tone={tone} icon={icon} />
        {entry.isContagious && <Badge label="Contagious" tone="tertiary" />}
      </View>
    </ListRow>
  );
}

export function PathologyGuideScreen(): ReactElement {
  const navigation = useNavigation();
  const content = useContent();
  const [category, setCategory] = useState(ALL);
  const [action, setAction] = useState(ALL);
  if (!content) return <MissingContentScreen title={TITLE} />;

  const categories = [...new Set(content.pathologyEntries.map((entry) => entry.category))];
  const entries = content.pathologyEntries.filter(
    (entry) => action === ALL || entry.action === action,
  );
  const sections = (category === ALL ? categories : [category])
    .map((key) => ({ key, data: entries.filter((entry) => entry.category === key) }))
    .filter(({ data }) => data.length > 0);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={TITLE}
          trailing={
            <IconButton
              icon="search-outline"
              label="Search"
              onPress={() => navigation.navigate('LibrarySearch')}
            />
          }
        />
      }
    >
      <SectionList
        sections={sections}
        windowSize={5}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: 24, paddingTop: 4 }}
        ListHeaderComponent={
          <View className="gap-3">
            <Notice tone="info" message={PATHOLOGY_SCOPE_TEXT} />
            <ArticleGrid
              articles={content.articles.filter(({ collection }) => collection === 'pathology')}
            />
            <SingleChoiceChips
              label="Category"
              isScrollable
              options={[
                { value: ALL, label: 'All categories' },
                ...categories.map((value) => ({ value, label: value })),
              ]}
              value={category}
              onChange={setCategory}
            />
            <SegmentedControl
              label="What to do"
              options={actionOptions}
              value={action}
              onChange={setAction}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            illustration="search"
            title="No entries here"
            message="Nothing in this category calls for that action."
            action={{ label: 'Show every action', onPress: () => setAction(ALL) }}
          />
        }
        renderSectionHeader={({ section }) => (
          <Text variant="overline" role="heading" className="pb-2 pt-5">
            {section.key}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <ListGroupItem index={index} count={section.data.length}>
            <EntryRow entry={item} />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}
