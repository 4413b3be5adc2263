import { capturePdf, captureScreen } from '../support/capture';
import { test } from '../support/learn';

const SEARCH_LABEL = 'Search lessons and guides';

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  await phone.openTab('Learn');
});

test('hormone map', async ({ phone }) => {
  await phone.pressButton('Skin and hormones');
  await captureScreen(phone, 'library/hormone-map');
  await phone.getControl('radio', 'Adrenals').click();
  await captureScreen(phone, 'library/hormone-map-gland');
  await phone.pressButton(/Cortisol/);
  await captureScreen(phone, 'library/article');
});

test('pathology guide', async ({ phone }) => {
  await phone.pressButton('Pathology guide');
  await captureScreen(phone, 'library/pathology-guide');
  await phone.getControl('radio', 'Bacterial').click();
  await phone.getControl('radio', 'Proceed').click();
  await captureScreen(phone, 'library/pathology-guide-empty');
  await phone.pressButton('Show every action');
  await phone.pressButton('Impetigo');
  await captureScreen(phone, 'library/pathology-entry');
});

test('resources', async ({ phone, content }) => {
  test.slow();
  await phone.pressButton('Printable resources');
  await captureScreen(phone, 'library/resources');
  for (const [kind, title] of new Map(content.resources.map((item) => [item.kind, item.title]))) {
    await phone.pressButton(title);
    await captureScreen(phone, `library/resource-${kind}`);
    await capturePdf(phone, 'Print or share', `library/resource-${kind}`);
    await phone.pressButton('Back');
  }
});

test('search', async ({ phone, content }) => {
  await phone.pressButton(SEARCH_LABEL);
  await captureScreen(phone, 'library/search');
  await phone.typeText(SEARCH_LABEL, 'melazma');
  await captureScreen(phone, 'library/search-results');
  await phone.typeText(SEARCH_LABEL, 'xylophone');
  await captureScreen(phone, 'library/search-empty');
  await phone.typeText(SEARCH_LABEL, content.lessons[2].title);
  await phone.pressButton(content.lessons[2].title);
  await captureScreen(phone, 'library/locked-lesson');
});

test('bookmarks', async ({ phone }) => {
  await phone.pressButton('Bookmarks');
  await captureScreen(phone, 'library/bookmarks-empty');
  await phone.pressButton('Search the library');
  await phone.typeText(SEARCH_LABEL, 'impetigo');
  await phone.pressButton('Impetigo');
  await phone.pressButton('Add bookmark');
  await phone.restartApp();
  await phone.openTab('Learn');
  await phone.pressButton('Bookmarks');
  await captureScreen(phone, 'library/bookmarks');
});
