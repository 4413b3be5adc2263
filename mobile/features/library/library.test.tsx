import { screen } from '@testing-library/react-native';

import { buildArticle, buildPathologyEntry } from '@/test/builders/content';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const pathologyEntries = [
  buildPathologyEntry({ lookAlikes: ['Milia'] }),
  buildPathologyEntry({
    id: 'milia',
    name: 'Milia',
    category: 'Follicles',
    action: 'proceed',
    guidance: 'Exfoliate gently.',
  }),
];

it('lists the articles of a gland that is tapped', async () => {
  await renderAppWithContent({
    articles: [
      buildArticle(),
      buildArticle({ id: 'insulin', title: 'Insulin', glands: ['pancreas'] }),
    ],
  });
  await openScreen('HormoneMap');
  await pressControl('radio', 'Pancreas');
  expect(await screen.findByText('Insulin')).toBeOnTheScreen();
  expect(screen.queryByText('Cortisol and repair')).toBeNull();
});

it.each(['Proceed', 'Follicles'])('filters the pathology guide by %s', async (filterName) => {
  await renderAppWithContent({ pathologyEntries });
  await openScreen('PathologyGuide');
  await pressControl('radio', filterName);
  expect(screen.getByText('Milia')).toBeOnTheScreen();
  expect(screen.queryByText('Impetigo')).toBeNull();
});

it('opens a look-alike’s entry', async () => {
  await renderAppWithContent({ pathologyEntries });
  await openScreen('PathologyEntry', { entryId: 'impetigo' });
  await pressButton('Milia');
  expect(await screen.findByText('Exfoliate gently.')).toBeOnTheScreen();
});

it('follows a link from an article to the guide', async () => {
  await renderAppWithContent({
    pathologyEntries,
    articles: [buildArticle({ body: 'See [small cysts](pathology:milia).' })],
  });
  await openScreen('Article', { articleId: 'cortisol' });
  await pressControl('link', 'small cysts');
  expect(await screen.findByText('Exfoliate gently.')).toBeOnTheScreen();
});

it('follows a tool link', async () => {
  await renderAppWithContent({
    articles: [buildArticle({ body: '[Find the gland](tool:hormone-map)' })],
  });
  await openScreen('Article', { articleId: 'cortisol' });
  await pressButton('Find the gland');
  expect(await screen.findByText('All topics')).toBeOnTheScreen();
});

it('says when an article was unpublished', async () => {
  await renderAppWithContent();
  await openScreen('Article', { articleId: 'removed' });
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('opens a lesson from a search of its body', async () => {
  await renderAppWithContent();
  await openScreen('LibrarySearch');
  await typeText('Search lessons and guides', 'basal');
  await pressButton('Layers of the epidermis');
  expect(await screen.findByText('Lesson 1 of 2')).toBeOnTheScreen();
});

it('lists a bookmarked article', async () => {
  await renderAppWithContent();
  await openScreen('Article', { articleId: 'cortisol' });
  await pressButton('Add bookmark');
  await openScreen('Bookmarks');
  expect(await screen.findByRole('button', { name: /Cortisol and repair/ })).toBeOnTheScreen();
});

it('removes a bookmark', async () => {
  await renderAppWithContent(
    {},
    { bookmarks: [{ id: 'article-cortisol', createdAt: '2027-01-01T12:00:00.000Z' }] },
  );
  await openScreen('Article', { articleId: 'cortisol' });
  await pressButton('Remove bookmark');
  await openScreen('Bookmarks');
  expect(await screen.findByText('No bookmarks yet')).toBeOnTheScreen();
});

it('prints a resource', async () => {
  const { printer } = await renderAppWithContent({
    resources: [
      {
        id: 'daily',
        kind: 'checklist',
        title: 'Daily checklist',
        summary: 'Open and close.',
        body: '- [ ] Wash hands',
      },
    ],
  });
  await openScreen('Resources');
  await pressButton('Daily checklist');
  await pressButton('Print or share');
  expect(printer.createPdf).toHaveBeenCalledWith(
    expect.stringContaining('Wash hands'),
    'Lamella-Daily-checklist.pdf',
  );
});
