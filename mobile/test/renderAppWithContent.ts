import type { Content } from '@/features/content';
import type { BaseRecord } from '@/store';

import { buildContent } from './builders/content';
import { createFakeServices } from './fakeServices';
import { renderApp } from './renderApp';

/** Launches the app against a server that publishes `buildContent(content)`. */
export function renderAppWithContent(
  content: Partial<Content> = {},
  records: Record<string, readonly BaseRecord[]> = {},
) {
  const services = createFakeServices();
  services.server.setHandler('GET /content', {
    data: buildContent(content),
    headers: { etag: '"v1"' },
  });
  return renderApp({ services, records });
}
