import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen, ScreenHeader, Text } from '@/components/ui';
import { ContentFallback, useContent } from '@/features/content';
import { listKeys } from '@/lib/options';

import { resourceKindLabels } from '../libraryItems';

const kindStyles = {
  lesson_plan: { icon: 'easel-outline', tone: 'primary' },
  rubric: { icon: 'grid-outline', tone: 'info' },
  handout: { icon: 'reader-outline', tone: 'tertiary' },
  form: { icon: 'clipboard-outline', tone: 'warning' },
  checklist: { icon: 'checkbox-outline', tone: 'primary' },
} as const;

export function ResourcesScreen(): ReactElement {
  const navigation = useNavigation();
  const content = useContent();
  const groups = listKeys(resourceKindLabels)
    .map((kind) => ({
      kind,
      resources: content?.resources.filter((resource) => resource.kind === kind) ?? [],
    }))
    .filter(({ resources }) => resources.length > 0);

  return (
    <Screen header={<ScreenHeader title="Printable resources" />}>
      <Text color="textMuted">Ready to print for the classroom and the treatment room.</Text>
      {!content && <ContentFallback />}
      {groups.map(({ kind, resources }) => (
        <ListGroup key={kind} title={`${resourceKindLabels[kind]}s`}>
          {resources.map(({ id, title, summary }) => (
            <ListRow
              key={id}
              {...kindStyles[kind]}
              title={title}
              subtitle={summary}
              onPress={() => navigation.navigate('Resource', { resourceId: id })}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
