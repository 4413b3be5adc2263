import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { type Catalog, ContentFallback, useCatalog } from '@/features/content';
import { ArticleGrid } from '@/features/library';
import { formatCount } from '@/lib/text';

import { CourseList } from '../components/CourseList';
import { GuideTiles } from '../components/GuideTiles';
import { useLearner } from '../hooks/useLearner';
import { useMissedQuestions } from '../hooks/useMissedQuestions';

const FEATURED_ARTICLE_COUNT = 4;

function StudyTools({ catalog }: { catalog: Catalog }): ReactElement {
  const navigation = useNavigation();
  const { isProfessional } = useLearner();
  const missedCount = useMissedQuestions()?.length ?? 0;
  return (
    <>
      <SectionHeader title="Study tools" />
      <ListGroup>
        <ListRow
          icon="repeat-outline"
          tone="warning"
          title="Practice"
          subtitle={
            missedCount > 0
              ? `${formatCount(missedCount, 'missed question')} to revisit`
              : 'Revisit the questions you miss'
          }
          onPress={() => navigation.navigate('Practice')}
        />
        <ListRow
          icon="ribbon-outline"
          title="Your progress"
          subtitle="Certificates and progress cards"
          onPress={() => navigation.navigate('StudyProgress')}
        />
        {isProfessional && (
          <ListRow
            icon="print-outline"
            tone="info"
            title="Printable resources"
            subtitle={`${catalog.resourceCount} for instructors and schools`}
            onPress={() => navigation.navigate('Resources')}
          />
        )}
        {isProfessional && (
          <ListRow
            icon="leaf-outline"
            tone="tertiary"
            title="Everyday habits"
            subtitle="Sleep, stress, sun and routine"
            onPress={() => navigation.navigate('HabitArticles')}
          />
        )}
      </ListGroup>
    </>
  );
}

function LearnSections({ catalog }: { catalog: Catalog }): ReactElement {
  const navigation = useNavigation();
  const { isProfessional, careerStage } = useLearner();
  const habitArticles = catalog.articles.filter(({ collection }) => collection === 'habits');
  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('LibrarySearch')}
        className="min-h-control flex-row items-center gap-2.5 rounded-field bg-primary-tint px-4"
      >
        <Icon name="search-outline" color="textMuted" />
        <Text color="textMuted" className="flex-1">
          Search lessons and guides
        </Text>
      </Touchable>
      {!isProfessional && (
        <>
          <SectionHeader
            title="Everyday habits"
            action={{ label: 'See all', onPress: () => navigation.navigate('HabitArticles') }}
          />
          <ArticleGrid articles={habitArticles.slice(0, FEATURED_ARTICLE_COUNT)} />
          <SectionHeader title="Guides" />
        </>
      )}
      <GuideTiles catalog={catalog} />
      <CourseList key={careerStage} careerStage={careerStage} />
      <StudyTools catalog={catalog} />
    </>
  );
}

export function LearnScreen(): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog();
  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          title="Learn"
          trailing={
            <IconButton
              icon="bookmark-outline"
              label="Bookmarks"
              onPress={() => navigation.navigate('Bookmarks')}
            />
          }
        />
      }
    >
      {catalog ? <LearnSections catalog={catalog} /> : <ContentFallback />}
    </Screen>
  );
}
