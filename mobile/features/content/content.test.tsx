import { screen, waitFor } from '@testing-library/react-native';

import { QUERY_CACHE_PATH } from '@/lib/queryClient';
import { buildContent, buildLesson } from '@/test/builders/content';
import { UNREACHABLE } from '@/test/FakeServer';
import { createFakeServices } from '@/test/fakeServices';
import { pressButton } from '@/test/interactions';
import { openScreen, renderApp, restartApp, setOnline } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

import { CONTENT_PATH } from './queries';

const lesson = buildLesson();

function openLesson() {
  return openScreen('Lesson', { lessonId: lesson.id });
}

async function downloadContent() {
  const services = await renderAppWithContent();
  await waitFor(
    async () =>
      expect(await services.fileStorage.readText(QUERY_CACHE_PATH)).toContain(lesson.title),
    { timeout: 10_000 },
  );
  return services;
}

async function launchWithResponse(response) {
  const services = createFakeServices();
  services.server.setHandler('GET /content', response);
  await renderApp({ services });
  await openLesson();
  return services;
}

describe('the first download', () => {
  it('needs a connection, and succeeds on a retry', async () => {
    const { server } = await launchWithResponse(UNREACHABLE);
    await screen.findByText('Needs a connection');
    server.setHandler('GET /content', { data: buildContent() });
    await pressButton('Try again');
    expect(await screen.findByText(lesson.body)).toBeOnTheScreen();
  });

  it('does not blame the connection for a server error', async () => {
    await launchWithResponse({ status: 500 });
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('downloaded content', () => {
  it('opens offline after a restart', async () => {
    const services = await downloadContent();
    await setOnline(services, false);
    await restartApp(services);
    await openLesson();
    expect(await screen.findByText(lesson.body)).toBeOnTheScreen();
  });

  it('shows the next lesson on Home without reading lesson bodies', async () => {
    const services = await downloadContent();
    await setOnline(services, false);
    const readText = jest.spyOn(services.fileStorage, 'readText');
    await restartApp(services);
    await screen.findByText(lesson.title);
    expect(readText).not.toHaveBeenCalledWith(CONTENT_PATH);
  });

  it('is revalidated with its entity tag at launch', async () => {
    const services = await downloadContent();
    services.server.setHandler('GET /content', { status: 304 });
    await restartApp(services);
    await openLesson();
    await screen.findByText(lesson.body);
    expect(services.server.getRequests('GET /content').at(-1).config.headers['If-None-Match']).toBe(
      '"v1"',
    );
  });

  it('takes an editor’s change when the connection returns', async () => {
    const services = await renderAppWithContent();
    await openLesson();
    await screen.findByText(lesson.body);
    await setOnline(services, false);
    services.server.setHandler('GET /content', {
      data: buildContent({ lessons: [buildLesson({ body: 'Revised.' })] }),
    });
    await setOnline(services, true);
    expect(await screen.findByText('Revised.')).toBeOnTheScreen();
  });

  it('is not replaced by a captive portal’s page', async () => {
    const services = await downloadContent();
    services.server.setHandler('GET /content', { data: '<html>Sign in to Wi-Fi</html>' });
    await restartApp(services);
    await openLesson();
    expect(await screen.findByText(lesson.body)).toBeOnTheScreen();
  });

  it('is downloaded again when its file is missing', async () => {
    const services = await downloadContent();
    await services.fileStorage.deleteFile(CONTENT_PATH);
    services.server.setHandler('GET /content', ({ config }) =>
      config.headers['If-None-Match'] ? { status: 304 } : { data: buildContent() },
    );
    await restartApp(services);
    await openLesson();
    expect(await screen.findByText(lesson.body)).toBeOnTheScreen();
  });
});
