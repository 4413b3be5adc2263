import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';
import { buildCeuEntry, buildStateRule } from '@/test/builders/ceu';
import { selectOption } from '@/test/fields';
import { pressButton, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, restartApp } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const content = { stateRequirements: [buildStateRule()] };

async function openFilledForm() {
  const services = await renderAppWithContent(content);
  await openScreen('CeuEntry');
  await typeText('Course title', 'Peel workshop');
  await typeText('Provider', 'Hill Country Esthetics');
  await typeText('Hours', '2,5');
  return services;
}

async function openStoredEntry() {
  const entry = buildCeuEntry({ date: getToday() });
  await renderAppWithContent(content, { ceuEntries: [entry] });
  await openScreen('CeuEntry', { entryId: entry.id });
}

describe('logging hours', () => {
  it('stores the entry', async () => {
    await openFilledForm();
    await selectOption('Category', 'Sanitation');
    await pressButton('Save hours');
    await screen.findByText('1.5 hours to go');
    expect(await readStoredRecords('ceuEntries')).toMatchObject([
      { hours: 2.5, category: 'sanitation', date: getToday() },
    ]);
  });

  it('stores one entry after a double tap', async () => {
    await openFilledForm();
    const saveButton = screen.getByRole('button', { name: 'Save hours' });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await screen.findByText('1.5 hours to go');
    expect(await readStoredRecords('ceuEntries')).toHaveLength(1);
  });

  it('keeps the typed values when the phone is full', async () => {
    await openFilledForm();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Save hours');
    await screen.findByText(/wasn’t saved/);
    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Peel workshop');
  });

  it('asks before discarding the typed values', async () => {
    await openFilledForm();
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('updates the total after an edit', async () => {
    await openStoredEntry();
    await typeText('Hours', '3');
    await pressButton('Save hours');
    expect(await screen.findByText('1 hour to go')).toBeOnTheScreen();
  });

  it('removes the hours of a deleted entry', async () => {
    await openStoredEntry();
    await pressButton('Delete');
    await pressButton('Delete entry');
    expect(await screen.findByText('4 hours to go')).toBeOnTheScreen();
  });
});

describe('the certificate photo', () => {
  it('is stored with the entry', async () => {
    const { fileStorage } = await openFilledForm();
    await pressButton('Add certificate photo');
    await pressButton('Take a photo');
    await screen.findByText('Replace');
    await pressButton('Save hours');
    await screen.findByText('1.5 hours to go');
    const [entry] = await readStoredRecords('ceuEntries');
    expect(await fileStorage.readText(entry.certificatePhotoUri)).toBe('picked photo');
  });

  it('can come from the library when the camera is denied', async () => {
    const { photoPicker } = await openFilledForm();
    photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Add certificate photo');
    await pressButton('Take a photo');
    await screen.findByText('Camera access is off');
    await pressButton('Choose from library');
    expect(await screen.findByText('Replace')).toBeOnTheScreen();
  });

  it('leads to Settings when the library is denied', async () => {
    const { photoPicker, systemLinks } = await openFilledForm();
    photoPicker.pickPhoto.mockResolvedValueOnce({ status: 'denied' });
    await pressButton('Add certificate photo');
    await pressButton('Choose from library');
    await pressButton('Open Settings');
    expect(systemLinks.openSettings).toHaveBeenCalled();
  });

  it('returns with the typed values after the app is killed behind the camera', async () => {
    const services = await openFilledForm();
    services.photoPicker.pickPhoto.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Add certificate photo');
    await pressButton('Take a photo');
    await waitFor(() => expect(services.photoPicker.pickPhoto).toHaveBeenCalled());
    services.photoPicker.getPendingPhoto.mockResolvedValueOnce({
      uri: 'file:///cache/taken.jpg',
      takenAt: null,
    });

    await restartApp(services);

    await screen.findByText('Replace');
    expect(screen.getByLabelText('Course title')).toHaveDisplayValue('Peel workshop');
  });
});
