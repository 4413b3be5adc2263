import { test as base, expect } from '@playwright/test';

import { Phone } from './Phone';

export const test = base.extend<{ phone: Phone }>({
  async phone({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
