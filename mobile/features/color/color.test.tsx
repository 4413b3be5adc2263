import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildClient, buildPersonalProfile, buildPhoto } from '@/test/builders/people';
import { buildColorResult } from '@/test/builders/photoResults';
import { buildPixels } from '@/test/builders/pixels';
import type { FakeServices } from '@/test/fakeServices';
import { doubleTapButton, pressButton, pressControl } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp, setOnline } from '@/test/renderApp';

const WARM_SKIN = '#C69265';
// The photo is drawn at half its size, 20 points from the left of the page and 100 from the top.
const TOUCH = { nativeEvent: { locationX: 150, locationY: 330, pageX: 170, pageY: 430 } };

async function renderSampler() {
  const services = await renderApp({ records: { profile: [buildPersonalProfile()] } });
  await setOnline(services, false);
  await openScreen('ColorAnalyzer');
  await pressButton('Take a photo');
  await fireEvent(await screen.findByTestId('photo-sampler'), 'layout', {
    nativeEvent: { layout: { width: 384, height: 600 } },
  });
  return services;
}

async function tapColor({ imageEditor }: FakeServices, hex: string) {
  imageEditor.readPixels.mockResolvedValue(buildPixels(hex));
  const photo = screen.getByLabelText('Photo to sample');
  await fireEvent(photo, 'responderGrant', TOUCH);
  await fireEvent(photo, 'responderRelease', TOUCH);
}

async function renderResult({ area, white }: { area?: string; white?: string } = {}) {
  const services = await renderSampler();
  await tapColor(services, WARM_SKIN);
  await pressButton('Continue');
  if (area) await tapColor(services, area);
  await pressButton(area ? 'Continue' : 'Skip this step');
  if (white) await tapColor(services, white);
  await pressButton('See result');
}

describe('sampling', () => {
  it('reads the patch of pixels under the finger', async () => {
    const services = await renderSampler();

    await tapColor(services, WARM_SKIN);

    const expectedPatch = { originX: 290, originY: 650, width: 21, height: 21 };
    expect(services.imageEditor.readPixels).toHaveBeenCalledWith(expect.any(String), expectedPatch);
  });

  it('shows a magnifier while the finger is down', async () => {
    await renderSampler();
    expect(screen.queryByTestId('magnifier')).toBeNull();

    await fireEvent(screen.getByLabelText('Photo to sample'), 'responderGrant', TOUCH);

    expect(screen.getByTestId('magnifier')).toBeOnTheScreen();
  });

  it('works with the arrow buttons alone, and announces each sample', async () => {
    const services = await renderSampler();
    services.imageEditor.readPixels.mockResolvedValue(buildPixels(WARM_SKIN));

    await pressButton('Move sample down');
    await pressButton('Move sample down');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      '38% from the left, 66% from the top. Sampled #C69265.',
    );
  });

  it('returns to a sample that is not skin instead of giving a result', async () => {
    await renderResult({ area: '#708D80' });

    expect(await screen.findByText(/doesn’t look like skin/)).toBeOnTheScreen();
  });

  it('says so when the pixels cannot be read', async () => {
    const services = await renderSampler();
    services.imageEditor.readPixels.mockRejectedValue(new Error('Crop failed'));

    await pressButton('Move sample up');

    expect(await screen.findByText('That spot couldn’t be read. Try again.')).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('is saved once after a double tap', async () => {
    await renderResult();

    await doubleTapButton('Save to your journal');

    await screen.findByText('Saved to your journal');
    expect(await readStoredRecords('colorResults')).toHaveLength(1);
  });

  it.each([
    ['#D08A68', 'Correct with green'],
    ['#C39558', 'Correct with lavender'],
    ['#C69366', 'No corrector needed'],
    [undefined, 'No area compared'],
  ])('for an area of %s is "%s"', async (area, expectedText) => {
    await renderResult({ area });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is no longer warm once the white reference shows yellow light', async () => {
    await renderResult({ white: '#F0EBC8' });

    expect(await screen.findByRole('radio', { name: 'Neutral' })).toBeChecked();
    expect(screen.getByText('#C19177')).toBeOnTheScreen();
  });

  it('is saved with its photo and the user’s own undertone', async () => {
    await renderResult();

    await pressControl('radio', 'Neutral');
    expect(screen.getByText('Set by you. The photo measured warm.')).toBeOnTheScreen();
    await pressButton('Save to your journal');
    await screen.findByText('Saved to your journal');

    const [photo] = await readStoredRecords('photos');
    expect(await readStoredRecords('colorResults')).toMatchObject([
      { photoId: photo.id, hex: WARM_SKIN, undertone: 'neutral', corrective: 'none' },
    ]);
  });

  it('can be overruled after it was saved', async () => {
    const photo = buildPhoto();
    const result = buildColorResult(photo.id);
    await renderApp({
      records: { clients: [buildClient()], photos: [photo], colorResults: [result] },
    });
    await openScreen('ColorResult', { resultId: result.id });

    await pressControl('radio', 'Cool');

    await waitFor(async () =>
      expect(await readStoredRecords('colorResults')).toMatchObject([{ undertone: 'cool' }]),
    );
  });
});
