import { screen, waitFor } from '@testing-library/react-native';

import { getToday } from '@/lib/dates';
import { buildPhotoSeries, buildVisitNote } from '@/test/builders/journal';
import { buildClient, buildPersonalProfile } from '@/test/builders/people';
import { pickDate } from '@/test/fields';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderClientJournal } from '@/test/journal';
import { openScreen, readStoredRecords, renderApp } from '@/test/renderApp';

import { resolveNoteText } from './noteText';

async function renderJournalTab(records = {}) {
  await renderApp({ records });
  await pressControl('tab', 'Journal');
}

async function expectStored(collectionName: string, expectedRecords: object[]) {
  await waitFor(async () =>
    expect(await readStoredRecords(collectionName)).toMatchObject(expectedRecords),
  );
}

describe('the Journal tab', () => {
  it('invites a professional to add a first client', async () => {
    await renderJournalTab();
    expect(await screen.findByText('Add your first client.')).toBeOnTheScreen();
  });

  it('is the user’s own journal on the Personal path', async () => {
    await renderJournalTab({ profile: [buildPersonalProfile()], photos: buildPhotoSeries('me') });
    expect(await screen.findByText('Calmer along the jaw')).toBeOnTheScreen();
  });

  it('filters clients by name', async () => {
    await renderJournalTab({
      clients: [buildClient(), buildClient({ id: 'zoe', displayName: 'Zoë Park' })],
    });
    await typeText('Search clients', ' ZOE');
    expect(screen.getByText('Zoë Park')).toBeOnTheScreen();
    expect(screen.queryByText('Maya R.')).toBeNull();
  });
});

describe('the client form', () => {
  it('stores the answers and opens the new client', async () => {
    await renderJournalTab();
    await pressButton('Add client');
    await typeText('Name', '  Jordan   T. ');
    await pressControl('radio', 'Oily');
    await pressControl('checkbox', 'Congestion');
    await pressControl('checkbox', 'Aspirin allergy');
    await pressControl('checkbox', 'Agreed to photos');
    await pressButton('Save client');

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
    await expectStored('clients', [
      {
        displayName: 'Jordan T.',
        skinType: 'oily',
        concerns: ['congestion'],
        sensitivities: null,
        contraindications: ['aspirin_allergy'],
        photoConsentDate: getToday(),
      },
    ]);
  });

  it('requires a name', async () => {
    await renderApp();
    await openScreen('ClientForm');
    await typeText('Name', '   ');
    await pressButton('Save client');
    expect(await screen.findByText('Enter the client’s name.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await renderApp();
    await openScreen('ClientForm');
    await typeText('Name', 'Jordan');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the photos and notes of a renamed client', async () => {
    await renderClientJournal({
      clients: [buildClient({ notes: 'Mornings' })],
      photos: buildPhotoSeries(),
    });
    await openScreen('ClientForm', { clientId: 'client-maya' });
    await typeText('Name', 'Maya Reyes');
    await pressButton('Save client');

    await expectStored('clients', [{ displayName: 'Maya Reyes', notes: 'Mornings' }]);
    expect(await readStoredRecords('photos')).toHaveLength(3);
  });
});

describe('the client summary', () => {
  it('does not show an unanswered question as none', async () => {
    await renderClientJournal({ clients: [buildClient({ sensitivities: null })] });
    expect(screen.getByText('Sensitivities not answered')).toBeOnTheScreen();
  });
});

describe('withdrawing consent', () => {
  it('deletes the photos and their files, and keeps the notes', async () => {
    const { fileStorage } = await renderClientJournal({
      photos: buildPhotoSeries(),
      visitNotes: [buildVisitNote()],
    });
    await pressButton('Client options');
    await pressButton('Withdraw photo consent');
    await pressButton('Withdraw consent');

    await screen.findByText('Photo consent withdrawn.');
    await expectStored('clients', [{ photoConsentDate: null }]);
    expect(await fileStorage.listFiles('photos')).toEqual([]);
    expect(await readStoredRecords('visitNotes')).toHaveLength(1);
  });

  it('names the photos before the form deletes them', async () => {
    await renderClientJournal({ photos: buildPhotoSeries() });
    await openScreen('ClientForm', { clientId: 'client-maya' });
    await pressControl('checkbox', 'Agreed to photos');
    await pressButton('Save client');

    expect(await screen.findByText(/^3 photos will be deleted/)).toBeOnTheScreen();
    await pressButton('Withdraw consent');
    await expectStored('photos', []);
  });
});

describe('deleting a client', () => {
  async function openConfirmation() {
    const services = await renderClientJournal({
      photos: buildPhotoSeries(),
      visitNotes: [buildVisitNote()],
    });
    await pressButton('Client options');
    await pressButton('Delete client');
    await screen.findByText('Delete Maya R.?');
    return services;
  }

  it('names what will be deleted', async () => {
    await openConfirmation();
    expect(
      screen.getByText(/^Maya’s details, 3 photos and 1 note will be deleted/),
    ).toBeOnTheScreen();
  });

  it('removes their records and photo files', async () => {
    const { fileStorage } = await openConfirmation();
    await pressButton('Delete client');

    await screen.findByText('Client deleted.');
    for (const name of ['clients', 'photos', 'visitNotes']) await expectStored(name, []);
    expect(await fileStorage.listFiles('photos')).toEqual([]);
  });

  it('removes nothing when cancelled', async () => {
    await openConfirmation();
    await pressButton('Keep client');
    expect(await readStoredRecords('photos')).toHaveLength(3);
  });
});

describe('notes', () => {
  it('lists a new visit note under the month of its date', async () => {
    await renderClientJournal();
    await pressControl('radio', 'Notes');
    await pressButton('Add visit note');
    await pickDate('Date', '2026-11-14');
    await typeText('Note', 'Lactic peel, 3 minutes.');
    await pressButton('Save note');

    expect(await screen.findByText('November 2026')).toBeOnTheScreen();
    await expectStored('visitNotes', [{ date: '2026-11-14', text: 'Lactic peel, 3 minutes.' }]);
  });

  it('deletes a visit note after confirmation', async () => {
    await renderClientJournal({ visitNotes: [buildVisitNote()] });
    await pressControl('radio', 'Notes');
    await pressButton('Saturday, Sep 12');
    await pressButton('Delete note');
    await pressButton('Delete note');
    await expectStored('visitNotes', []);
  });

  it('refuses an oversized note', async () => {
    await renderClientJournal();
    await openScreen('VisitNote', { personId: 'client-maya' });
    await typeText('Note', 'a'.repeat(10_001));
    await pressButton('Save note');
    expect(await screen.findByText(/^Use 10,000 characters or fewer/)).toBeOnTheScreen();
  });

  it.each([
    ['client-maya', 'clients'],
    ['me', 'personalNotes'],
  ])('stores the general notes of %s in %s', async (personId, collectionName) => {
    await renderClientJournal();
    await openScreen('GeneralNotes', { personId });
    await typeText(personId === 'me' ? 'About my skin' : 'About Maya', 'No steam.');
    await pressButton('Save notes');
    await expectStored(collectionName, [{ notes: 'No steam.' }]);
  });

  it('keeps what another phone wrote while the form was open', () => {
    const versions = { initial: 'Dry', typed: 'Dry\nNo steam', stored: 'Dry\nMornings only' };
    expect(resolveNoteText(versions)).toBe('Dry\nMornings only\nNo steam');
  });
});
