import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Screen, ScreenHeader } from '@/components/ui';
import {
  Markdown,
  MARKDOWN_PRINT_STYLES,
  MissingContentScreen,
  renderMarkdownHtml,
  type Resource,
  useContent,
} from '@/features/content';
import { useSharePdf } from '@/hooks/useSharePdf';

import { BookmarkButton } from '../components/BookmarkButton';
import { ReadingHeader } from '../components/ReadingHeader';
import { resourceKindLabels } from '../libraryItems';

function PrintResourceButton({ resource }: { resource: Resource }): ReactElement {
  const sharePdf = useSharePdf(() => ({
    overline: resourceKindLabels[resource.kind],
    title: resource.title,
    body: renderMarkdownHtml(resource.body),
    styles: MARKDOWN_PRINT_STYLES,
  }));
  return (
    <Button
      label="Print or share"
      icon="print-outline"
      isLoading={sharePdf.isPending}
      onPress={sharePdf.run}
    />
  );
}

export function ResourceScreen({ route }: StaticScreenProps<{ resourceId: string }>): ReactElement {
  const content = useContent();
  const resource = content?.resources.find(({ id }) => id === route.params.resourceId);
  if (!resource) return <MissingContentScreen isUnpublished={content !== undefined} />;

  return (
    <Screen
      header={<ScreenHeader trailing={<BookmarkButton kind="resource" id={resource.id} />} />}
      footer={<PrintResourceButton resource={resource} />}
    >
      <ReadingHeader
        overline={resourceKindLabels[resource.kind]}
        title={resource.title}
        summary={resource.summary}
      />
      <Markdown source={resource.body} />
    </Screen>
  );
}
