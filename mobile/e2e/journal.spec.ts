import { buildClient } from '@/test/builders/people';

import { signIn } from './support/account';
import { expect, test } from './support/fixtures';
import { addDatedPhoto, addPhoto, openClient } from './support/journal';
import type { Phone } from './support/Phone';

async function addClientWithThreePhotos(phone: Phone) {
  await phone.openTab('Journal');
  await phone.pressButton('Add client');
  await phone.typeText('Name', 'Maya R.');
  await phone.getControl('checkbox', 'Agreed to photos').click();
  await phone.pressButton('Save client');
  for (const stage of [1, 2, 3]) await addPhoto(phone, stage);
}

async function deleteOpenClient(phone: Phone) {
  await phone.pressButton('Client options');
  await phone.pressButton('Delete client');
  await expect(phone.getText('Maya’s details and 3 photos will be deleted')).toBeVisible();
  await phone.pressButton('Delete client');
  await expect(phone.getText('Add your first client.')).toBeVisible();
}

/** Returns a function that requests each photo that the phone uploaded, with the phone's session. */
function trackUploads({ page }: Phone) {
  const headersByUrl = new Map<string, Record<string, string>>();
  page.on('request', (request) => {
    if (request.method() !== 'PUT') return;
    headersByUrl.set(request.url(), { authorization: request.headers().authorization! });
  });
  return () =>
    Promise.all(
      [...headersByUrl].map(async ([url, headers]) =>
        (await page.request.get(url, { headers })).status(),
      ),
    );
}

async function backUpThreePhotos(phone: Phone) {
  const getPhotoStatuses = trackUploads(phone);
  await phone.launchApp();
  await signIn(phone);
  await addClientWithThreePhotos(phone);
  await expect.poll(getPhotoStatuses).toEqual([200, 200, 200]);
  return getPhotoStatuses;
}

test('acceptance 11: a deleted client and their 3 photos are gone from the Journal', async ({
  phone,
}) => {
  await phone.launchApp();
  await addClientWithThreePhotos(phone);
  await deleteOpenClient(phone);

  await phone.restartApp();
  await phone.openTab('Journal');
  await expect(phone.getText('Add your first client.')).toBeVisible();
  expect(await phone.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Maya|photos\//,
  );
});

test('acceptance 11: signed in, the photos are gone from the server', async ({ phone }) => {
  const getPhotoStatuses = await backUpThreePhotos(phone);
  await deleteOpenClient(phone);
  await expect.poll(getPhotoStatuses).toEqual([404, 404, 404]);
});

test('acceptance 11: a deletion made offline reaches the server after a restart', async ({
  phone,
}) => {
  const getPhotoStatuses = await backUpThreePhotos(phone);
  await phone.setAirplaneMode(true);
  await deleteOpenClient(phone);
  await phone.restartApp();
  await phone.openTab('Journal');
  expect(await getPhotoStatuses()).toEqual([200, 200, 200]);

  await phone.setAirplaneMode(false);
  await expect.poll(getPhotoStatuses).toEqual([404, 404, 404]);
});

test.describe('photo gestures', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchApp({ records: { clients: [buildClient()] } });
    await openClient(phone);
    await addDatedPhoto(phone, 1, '2026-09-12', 'First visit');
    await addPhoto(phone, 3);
  });

  /** Moves one finger for each `[startX, endX]` along a horizontal line. */
  async function dragFingers({ page }: Phone, ...ranges: [number, number][]) {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = ranges.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / 10,
        y: 300,
      }));
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Returns a function that measures the photo's scale. */
  async function openFirstPhoto(phone: Phone) {
    await phone.pressButton(/First visit/);
    const getWidth = async () => (await phone.getControl('img', 'Photo from').boundingBox())!.width;
    const initialWidth = await getWidth();
    return async () => (await getWidth()) / initialWidth;
  }

  test('a pinch zooms in', async ({ phone }) => {
    const getScale = await openFirstPhoto(phone);
    await dragFingers(phone, [160, 40], [230, 350]);
    await expect.poll(getScale).toBeGreaterThan(2);
  });

  test('a double tap zooms in, and another zooms out', async ({ phone }) => {
    const getScale = await openFirstPhoto(phone);
    await phone.page.mouse.dblclick(200, 300);
    await expect.poll(getScale).toBeCloseTo(2.5);
    await phone.page.mouse.dblclick(200, 300);
    await expect.poll(getScale).toBeCloseTo(1);
  });

  test('a swipe opens the later photo', async ({ phone }) => {
    await openFirstPhoto(phone);
    await dragFingers(phone, [320, 80]);
    await expect(phone.getText(/^2 of 2/)).toBeVisible();
  });

  test('a drag moves the divider of a comparison', async ({ phone }) => {
    await phone.pressButton('Compare');
    await phone.getControl('radio', 'Slider').click();
    const divider = phone.getControl('slider', 'Divider');
    await expect(divider).toHaveAttribute('aria-valuenow', '50');
    await dragFingers(phone, [195, 385]);
    await expect(divider).toHaveAttribute('aria-valuenow', '100');
  });
});
