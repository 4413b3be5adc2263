import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';
import { buildPhotoSeries, toLocalNoon } from '@/test/builders/journal';
import { buildClient, buildPersonalProfile } from '@/test/builders/people';
import type { FakeServices } from '@/test/fakeServices';
import { pickDate } from '@/test/fields';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { createServicesWithPhotos, renderClientJournal } from '@/test/journal';
import { openScreen, readStoredRecords, renderApp, restartApp } from '@/test/renderApp';

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
}

function buildPickedPhoto({ fileStorage }: FakeServices, takenAt: string | null = null) {
  return { uri: fileStorage.addTemporaryFile('picked photo'), takenAt };
}

describe('adding a photo', () => {
  it('keeps the date on which a library photo was taken', async () => {
    const services = await renderClientJournal();
    const photo = buildPickedPhoto(services, toLocalNoon('2026-03-08'));
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
    await pressButton('Add photo');
    await pressButton('Choose from library');
    expect(await screen.findByText('March 2026')).toBeOnTheScreen();
  });

  it('records consent before a client’s first photo', async () => {
    await renderClientJournal({ clients: [buildClient({ photoConsentDate: null })] });
    await pressButton('Add photo');
    await pressButton('Record consent');
    await screen.findByText('Take a photo');
    expect(await readStoredRecords('clients')).toMatchObject([{ photoConsentDate: getToday() }]);
  });

  it('keeps no file when consent was withdrawn while the camera was open', async () => {
    const services = await renderClientJournal({
      clients: [buildClient({ photoConsentDate: null })],
    });
    await openScreen('Client', {
      personId: 'client-maya',
      recoveredPhoto: buildPickedPhoto(services),
    });
    expect(await screen.findByText(/^That photo wasn’t kept/)).toBeOnTheScreen();
    expect(await services.fileStorage.listFiles('photos')).toEqual([]);
  });

  it('reports a photo that cannot be stored', async () => {
    const { imageEditor } = await renderClientJournal();
    imageEditor.resizeImage.mockRejectedValue(new Error('No space left on device'));
    await takePhoto();
    expect(await screen.findByText(/^That photo couldn’t be added/)).toBeOnTheScreen();
  });

  it('deletes the picker’s copy, which still has its metadata', async () => {
    const { fileStorage } = await renderClientJournal();
    await takePhoto();
    await screen.findByText(/^Photo added/);
    expect(fileStorage.temporaryFiles.size).toBe(0);
  });
});

describe('a denied permission', () => {
  it('offers the library in place of the camera', async () => {
    const { photoPicker } = await renderClientJournal();
    photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    await takePhoto();
    await screen.findByText('Camera access is off');
    await pressButton('Choose from library');

    expect(await screen.findByText(/^Photo added/)).toBeOnTheScreen();
    expect(photoPicker.pickPhoto).toHaveBeenLastCalledWith('library');
  });

  it('leads to Settings for the library', async () => {
    const { photoPicker, systemLinks } = await renderClientJournal();
    photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
    await pressButton('Add photo');
    await pressButton('Choose from library');
    await screen.findByText('Photo access is off');
    await pressButton('Open Settings');
    await waitFor(() => expect(systemLinks.openSettings).toHaveBeenCalled());
  });
});

describe('an app that was killed while the camera was open', () => {
  async function killDuringCamera(services: FakeServices) {
    services.photoPicker.pickPhoto.mockReturnValue(new Promise(() => {}));
    await takePhoto();
    await waitFor(() => expect(services.photoPicker.pickPhoto).toHaveBeenCalled());
    services.photoPicker.getPendingPhoto.mockResolvedValueOnce(buildPickedPhoto(services));
    await restartApp(services);
    await screen.findByText(/^Photo added/);
  }

  it('adds the photo to the same client', async () => {
    await killDuringCamera(await renderClientJournal());
    expect(await readStoredRecords('photos')).toMatchObject([{ clientId: 'client-maya' }]);
  });

  it('adds the photo to the Journal tab on the Personal path', async () => {
    const services = await renderApp({ records: { profile: [buildPersonalProfile()] } });
    await pressControl('tab', 'Journal');
    await killDuringCamera(services);
    expect(await readStoredRecords('photos')).toMatchObject([{ clientId: 'me' }]);
  });
});

describe('the viewer', () => {
  async function openMiddlePhoto() {
    const photos = buildPhotoSeries();
    await renderClientJournal({ photos });
    await pressButton(/Nov 14/);
    await screen.findByText(/^2 of 3/);
    return photos;
  }

  it('steps to the later photo', async () => {
    await openMiddlePhoto();
    await pressButton('Later photo');
    expect(await screen.findByText('Jan 2, 2027')).toBeOnTheScreen();
  });

  it('saves an edited date and note', async () => {
    const [, photo] = await openMiddlePhoto();
    await pressButton('Edit details');
    await pickDate('Date taken', '2026-10-31');
    await typeText('Note', 'Before the mask');
    await pressButton('Save changes');

    const expectedPhoto = { ...photo, takenAt: toLocalNoon('2026-10-31'), note: 'Before the mask' };
    await waitFor(async () =>
      expect(await readStoredRecords('photos')).toContainEqual(expectedPhoto),
    );
  });

  it('deletes only the open photo', async () => {
    const [oldest, , newest] = await openMiddlePhoto();
    await pressButton('Delete photo');
    await pressButton('Delete photo');
    await screen.findByText('Photo deleted.');
    expect(await readStoredRecords('photos')).toEqual([oldest, newest]);
  });

  it('explains a photo that no longer exists', async () => {
    await renderClientJournal();
    await openScreen('Photo', { photoId: 'deleted' });
    expect(await screen.findByText('This photo was deleted')).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  beforeEach(async () => {
    await renderClientJournal({ photos: buildPhotoSeries() });
    await pressButton('Compare others');
  });

  it('shows the time between the chosen photos', async () => {
    await pressButton(/Sep 5, 2026/);
    await pressButton(/Nov 14, 2026/);
    expect(await screen.findByText('7 weeks apart')).toBeOnTheScreen();
  });

  it('lets a screen reader move the divider', async () => {
    await pressControl('radio', 'Slider');
    const divider = screen.getByLabelText('Divider between before and after');
    await fireEvent(divider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(divider).toHaveAccessibilityValue({ now: 60 });
  });
});

it('keeps no thumbnail of a photo that is deleted during the resize', async () => {
  const photos = buildPhotoSeries().slice(0, 1);
  const services = await createServicesWithPhotos(photos);
  const { fileStorage, imageEditor } = services;
  imageEditor.resizeImage.mockImplementation(async () => {
    await fileStorage.deleteFile(photos[0].uri);
    return { uri: fileStorage.addTemporaryFile('thumbnail'), width: 1, height: 1 };
  });
  await renderApp({ services, records: { clients: [buildClient()], photos } });
  await openScreen('Client', { personId: 'client-maya' });
  await screen.findByLabelText('Photo, not downloaded yet');
  expect(await fileStorage.listFiles('photos')).toEqual([]);
});
