import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { Phone } from './Phone';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const REGULAR_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };
const MAX_CAPTURE_HEIGHT = 2400;
const TRANSITION_MS = 450;
const LAYOUT_MS = 150;

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about scrolling with a keyboard in a browser.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-120)}`),
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

function measureScrollableHeight(page: Page) {
  return page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
}

async function saveScreenshot(page: Page, size: typeof REGULAR_PHONE, fileName: string) {
  await page.setViewportSize(size);
  await page.waitForTimeout(LAYOUT_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** Saves the current screen in both themes at both widths, and checks its accessibility. */
export async function captureScreen({ page }: Phone, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const size of [SMALL_PHONE, REGULAR_PHONE]) {
      await saveScreenshot(page, size, `${name}.${colorScheme}.${size.width}`);
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }

  const scrollableHeight = await measureScrollableHeight(page);
  if (scrollableHeight === 0) return;
  const height = Math.min(REGULAR_PHONE.height + scrollableHeight, MAX_CAPTURE_HEIGHT);
  await saveScreenshot(page, { ...REGULAR_PHONE, height }, `${name}.light.full`);
  await page.setViewportSize(REGULAR_PHONE);
}

/** Saves the PDF that the button sends to the share sheet. */
export async function capturePdf(phone: Phone, buttonName: string, name: string) {
  const documentPage = await phone.shareDocument(buttonName);
  await documentPage.pdf({
    path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`),
    preferCSSPageSize: true,
  });
  await documentPage.close();
}
