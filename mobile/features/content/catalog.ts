import type { Catalog, Content } from './types';

function omitBody<Item extends { body: string }>({
  body: _body,
  ...summary
}: Item): Omit<Item, 'body'> {
  return summary;
}

export function buildCatalog(content: Content, entityTag: string | null): Catalog {
  return {
    entityTag,
    courses: content.courses,
    lessons: content.lessons.map(omitBody),
    articles: content.articles.map(omitBody),
    pathologyEntryCount: content.pathologyEntries.length,
    resourceCount: content.resources.length,
    stateRequirements: content.stateRequirements,
  };
}
