import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '@/test/builders/people';
import { buildAnalysisHistory, buildMeasurement } from '@/test/builders/photoResults';
import { buildErrorResponse, UNAUTHORIZED, UNREACHABLE } from '@/test/FakeServer';
import { pressButton, pressControl } from '@/test/interactions';
import { connectBilling, installPurchase, renderPremiumApp } from '@/test/premium';
import { openScreen, readStoredRecords, renderApp, setOnline } from '@/test/renderApp';
import { renderConnectedApp, submitSignIn } from '@/test/signIn';

const ROUTE = 'POST /analysis';
const CONGESTION_CARD = { name: 'Congestion, 42 of 100, Moderate' };
const client = buildClient();

async function renderAnalyzer(records = {}) {
  const app = await renderPremiumApp({ records: { clients: [client], ...records } });
  app.services.server.setHandler(ROUTE, { data: buildMeasurement() });
  await openScreen('SkinAnalyzer', { personId: client.id });
  return { ...app, server: app.services.server };
}

async function renderGuestAnalyzer() {
  const { services } = connectBilling();
  services.server.setHandler(ROUTE, { data: buildMeasurement() });
  await installPurchase();
  await renderConnectedApp({ services });
  await openScreen('SkinAnalyzer', { personId: 'me' });
  return services;
}

describe('before the request', () => {
  it('asks whose photo it is before it offers the camera', async () => {
    await renderPremiumApp({ records: { clients: [client] } });
    await openScreen('SkinAnalyzer');
    expect(screen.queryByText('Take a photo')).toBeNull();

    await pressButton('Choose a person');
    await pressButton(/Maya R\./);

    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
  });

  it('records a client’s consent before it offers the camera', async () => {
    await renderAnalyzer({ clients: [buildClient({ photoConsentDate: null })] });
    expect(screen.queryByText('Take a photo')).toBeNull();

    await pressButton('Ask for photo consent');
    await pressButton('Record consent');

    expect(await screen.findByText('Take a photo')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const { services } = await renderAnalyzer();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
  });

  it.each([
    [0, 'No face found'],
    [2, 'Use a photo with one face.'],
  ])('refuses %d faces without a request', async (faceCount, expectedText) => {
    const { services, server } = await renderAnalyzer();
    services.faceCounter.countFaces.mockResolvedValue(faceCount);

    await pressButton('Take a photo');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(server.getRequests(ROUTE)).toEqual([]);
  });

  it('resumes with the same photo after a guest signs in, and saves to the account', async () => {
    const services = await renderGuestAnalyzer();

    await pressButton('Take a photo');
    await submitSignIn();
    await pressButton('Keep on this phone');
    await pressButton('Save to your journal');

    await waitFor(async () => expect(await readStoredRecords('analyses')).toHaveLength(1));
    expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
  });

  it('sends nothing when a guest leaves sign-in', async () => {
    const { server } = await renderGuestAnalyzer();

    await pressButton('Take a photo');
    await screen.findByLabelText('Email address');
    await pressButton('Back');

    expect(await screen.findByText('Sign in to continue')).toBeOnTheScreen();
    expect(server.getRequests(ROUTE)).toEqual([]);
  });
});

describe('the request', () => {
  it('uploads the copy that was resized to 1024 pixels', async () => {
    const { services, server } = await renderAnalyzer();

    await pressButton('Take a photo');
    await screen.findByRole('radio', CONGESTION_CARD);

    const { calls, results } = services.imageEditor.resizeImage.mock;
    expect(calls).toEqual([[expect.any(String), 1024]]);
    expect((server.getRequests(ROUTE)[0]!.body as FormData).getAll('photo')).toEqual([
      (await results[0]!.value).uri,
    ]);
  });

  it.each([
    ['no_face', 'No face found'],
    ['unusable_photo', 'Move closer to the window.'],
  ])('shows the server’s %s when the phone cannot count faces', async (code, message) => {
    const { services, server } = await renderAnalyzer();
    services.faceCounter.countFaces.mockResolvedValue(null);
    server.setHandler(ROUTE, buildErrorResponse(422, code, message));

    await pressButton('Take a photo');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('keeps the photo for a retry when the server is unreachable', async () => {
    const { server } = await renderAnalyzer();
    server.setHandler(ROUTE, UNREACHABLE);
    await pressButton('Take a photo');
    await screen.findByText('Needs a connection');

    server.setHandler(ROUTE, { data: buildMeasurement() });
    await pressButton('Try again');

    expect(await screen.findByRole('radio', CONGESTION_CARD)).toBeOnTheScreen();
  });

  it('returns to sign-in on a 401 and keeps the photo', async () => {
    const { server } = await renderAnalyzer();
    server.setHandler(ROUTE, UNAUTHORIZED);
    await pressButton('Take a photo');
    await submitSignIn();

    server.setHandler(ROUTE, { data: buildMeasurement() });
    await pressButton('Try again');

    expect(await screen.findByRole('radio', CONGESTION_CARD)).toBeOnTheScreen();
  });

  it('opens the paywall on a 403 and resumes after a purchase', async () => {
    const { server, serverEntitlement } = await renderAnalyzer();
    serverEntitlement.premiumExpires = null;
    server.setHandler(ROUTE, () =>
      serverEntitlement.premiumExpires
        ? { data: buildMeasurement() }
        : buildErrorResponse(403, 'premium_required', 'This feature needs Lamella Premium.'),
    );

    await pressButton('Take a photo');
    await pressButton('Subscribe for');

    expect(await screen.findByRole('radio', CONGESTION_CARD)).toBeOnTheScreen();
  });
});

describe('the result', () => {
  it('maps the selected score', async () => {
    await renderAnalyzer();
    await pressButton('Take a photo');

    await pressControl('radio', 'Photodamage, 27 of 100, Low');

    expect(screen.getByLabelText('Photodamage face map: 1 dark spot')).toBeOnTheScreen();
  });

  it('states its direction and limits', async () => {
    await renderAnalyzer();
    await pressButton('Take a photo');

    expect(await screen.findByText('Lower is clearer. Moles are not assessed.')).toBeOnTheScreen();
    expect(screen.getByText(/not a medical diagnosis/)).toBeOnTheScreen();
  });

  it('replaces a note that names a disease', async () => {
    const { server } = await renderAnalyzer();
    server.setHandler(ROUTE, { data: buildMeasurement({ notes: ['Signs of Rosacea.'] }) });

    await pressButton('Take a photo');

    expect(
      await screen.findByText('Consider referral to a medical professional.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/rosacea/i)).toBeNull();
  });

  it('compares with the same person’s earlier result', async () => {
    await renderAnalyzer(buildAnalysisHistory({ '2025-09-12': { congestion: 56 } }));

    await pressButton('Take a photo');

    expect(await screen.findByText('Down 14 since Sep 12, 2025')).toBeOnTheScreen();
  });

  it('saves with its photo to the client, and leaves no temporary copy', async () => {
    const { services } = await renderAnalyzer();
    await pressButton('Take a photo');

    await pressButton('Save to Maya’s journal');
    await screen.findByText('Saved to Maya’s journal');

    const [photo] = await readStoredRecords('photos');
    expect(photo.clientId).toBe(client.id);
    expect(await readStoredRecords('analyses')).toMatchObject([
      { ...buildMeasurement(), photoId: photo.id },
    ]);
    await waitFor(() => expect(services.fileStorage.temporaryFiles.size).toBe(0));
  });

  it('stays on screen when saving fails', async () => {
    const { services } = await renderAnalyzer();
    await pressButton('Take a photo');
    await screen.findByRole('radio', CONGESTION_CARD);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));

    await pressButton('Save to Maya’s journal');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', CONGESTION_CARD)).toBeOnTheScreen();
    expect(await services.fileStorage.listFiles('photos')).toEqual([]);
  });

  it('asks before it is discarded', async () => {
    await renderAnalyzer();
    await pressButton('Take a photo');
    await screen.findByRole('radio', CONGESTION_CARD);

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });
});

describe('saved results, without premium', () => {
  const history = buildAnalysisHistory({
    '2025-11-21': { id: 'latest', congestion: 42 },
    '2025-07-18': { congestion: 70 },
    '2025-09-12': { congestion: 45 },
  });
  const records = { clients: [client], ...history };

  it('are charted in order of their photos, with the overall change', async () => {
    await renderApp({ records });
    await openScreen('Client', { personId: client.id });

    await pressControl('radio', 'Analyses');

    expect(
      screen.getByLabelText(/^Congestion over time: 70 on Jul 18.*45 on Sep 12.*42 on Nov 21/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Down 28 since Jul 18, 2025')).toBeOnTheScreen();
  });

  it('do not call a change within the variation progress', async () => {
    await renderApp({ records });

    await openScreen('Analysis', { analysisId: 'latest' });

    expect(await screen.findByText('Steady since Sep 12, 2025')).toBeOnTheScreen();
  });

  it('can be deleted without their photo', async () => {
    await renderApp({ records });
    await openScreen('Analysis', { analysisId: 'latest' });

    await pressButton('Delete result');
    await pressButton('Delete result');

    await waitFor(async () => expect(await readStoredRecords('analyses')).toHaveLength(2));
    expect(await readStoredRecords('photos')).toHaveLength(3);
  });
});
