import type { Content } from '@/features/content';

export type LibraryItemKind = 'lesson' | 'article' | 'pathology' | 'resource';

/** Anything that can be searched for or bookmarked. */
export interface LibraryItem {
  kind: LibraryItemKind;
  id: string;
  title: string;
  aliases?: string[];
  /** The course, collection or category that holds the item. */
  section: string;
  /** Markdown. */
  body: string;
}

export const articleCollectionLabels = {
  hormones: 'Skin and hormones',
  habits: 'Everyday habits',
  pathology: 'Pathology guide',
};

export const resourceKindLabels = {
  lesson_plan: 'Lesson plan',
  rubric: 'Rubric',
  handout: 'Handout',
  form: 'Form',
  checklist: 'Checklist',
};

export function getItemKey({ kind, id }: Pick<LibraryItem, 'kind' | 'id'>): string {
  return `${kind}-${id}`;
}

export function listLibraryItems(content: Content): LibraryItem[] {
  const courseTitles = new Map(content.courses.map(({ id, title }) => [id, title]));
  return [
    ...content.pathologyEntries.map((entry): LibraryItem => ({
      kind: 'pathology',
      id: entry.id,
      title: entry.name,
      aliases: entry.aliases,
      section: articleCollectionLabels.pathology,
      body: [
        entry.summary,
        entry.appearanceLight,
        entry.appearanceDeep,
        entry.guidance,
        `Avoid: ${entry.avoid.join('; ')}`,
      ].join('\n'),
    })),
    ...content.articles.map(({ id, title, collection, summary, body }): LibraryItem => ({
      kind: 'article',
      id,
      title,
      section: articleCollectionLabels[collection],
      body: `${summary}\n${body}`,
    })),
    ...content.lessons.map(({ id, title, courseId, body }): LibraryItem => ({
      kind: 'lesson',
      id,
      title,
      section: courseTitles.get(courseId) ?? 'Lesson',
      body,
    })),
    ...content.resources.map(({ id, title, kind, summary, body }): LibraryItem => ({
      kind: 'resource',
      id,
      title,
      section: resourceKindLabels[kind],
      body: `${summary}\n${body}`,
    })),
  ];
}
