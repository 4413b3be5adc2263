import { expect, type Page } from '@playwright/test';

import { buildGuestStorage } from '@/store/storageFormat';
import { buildProfile } from '@/test/builders/people';

import { API_URL, APP_URL } from './addresses';

type Role = Parameters<Page['getByRole']>[0];
type PickedFile = Parameters<Page['setInputFiles']>[1];

export interface LaunchOptions {
  /** Stored records by collection name. The profile defaults to a licensed Texan. */
  records?: Record<string, readonly { id: string }[]>;
  /** Further localStorage entries, such as the stand-ins' `dev.` settings. */
  settings?: Record<string, string>;
}

/** Drives one installation of the app as its user would. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async launchApp({ records, settings = {} }: LaunchOptions = {}) {
    // Against a running Metro server, this keeps a file change from reloading the page.
    await this.page.routeWebSocket(`${APP_URL.replace('http', 'ws')}/**`, () => {});
    const entries = [
      ...buildGuestStorage({ profile: [buildProfile()], ...records }),
      ...Object.entries(settings),
    ];
    await this.page.addInitScript((initialEntries) => {
      if (window.name === 'launched') return;
      window.name = 'launched';
      initialEntries.forEach(([key, value]) => localStorage.setItem(key, value));
    }, entries);
    await this.page.goto(APP_URL);
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Cuts the connection to the API alone, because a phone has the app's own files offline. */
  async setAirplaneMode(isEnabled: boolean) {
    if (isEnabled) await this.page.route(`${API_URL}/**`, (route) => route.abort());
    else await this.page.unroute(`${API_URL}/**`);

    function reportConnection(isOnline: boolean) {
      Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
      window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
    }
    await this.page.addInitScript(reportConnection, !isEnabled);
    await this.page.evaluate(reportConnection, !isEnabled);
  }

  /** Returns the topmost match: screens below the current one, and behind a sheet, come first. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** A string matches the start of the name, because a row's name includes its subtitle. */
  getControl(role: Role, name: string | RegExp) {
    const pattern =
      typeof name === 'string'
        ? new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`)
        : name;
    return this.page.getByRole(role, { name: pattern }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getControl('button', name).click();
  }

  async openTab(name: string) {
    await this.getControl('tab', name).click();
  }

  async typeText(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).last().fill(text);
  }

  async selectOption(label: string, optionLabel: string) {
    await this.getControl('combobox', label).selectOption({ label: optionLabel });
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateOrTime(label: string, value: string) {
    await this.pressButton(`${label},`);
    await this.page.getByRole('dialog').locator('input').last().fill(value);
    await this.pressButton('Done');
  }

  async pickFile(buttonName: string, file: PickedFile) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /** Returns the page that the button sent to the share sheet. `page.pdf()` prints it. */
  async shareDocument(buttonName: string) {
    const openedPage = this.page.context().waitForEvent('page');
    await this.pressButton(buttonName);
    const documentPage = await openedPage;
    await expect(documentPage.locator('footer')).toBeVisible();
    await documentPage.evaluate(() => document.fonts.ready);
    return documentPage;
  }
}
