import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/preview/deviceState';
import type { Account } from './backend';

/** Drives the simulated device that the app runs on. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Launches the app on a clean phone, signed in as account if one is given. */
  async launch(
    account?: Account,
    options: { storedItems?: Record<string, string>; link?: string } = {},
  ) {
    await this.page.goto(`${process.env.PREVIEW_URL}blank.html`);
    const storedItems = {
      ...options.storedItems,
      ...(account && { 'dev:token': account.token }),
    };
    await this.page.evaluate(items => {
      localStorage.clear();
      Object.assign(localStorage, items);
    }, storedItems);
    const query = new URLSearchParams({
      api: this.apiUrl,
      ...(options.link && { link: options.link }),
    });
    await this.page.goto(`${process.env.PREVIEW_URL}phone.html?${query}`);
  }

  async setDeviceState(changes: Partial<DeviceState>) {
    await this.page.evaluate(newState => {
      const oldState = JSON.parse(localStorage.getItem('dev:device') ?? '{}');
      localStorage.setItem(
        'dev:device',
        JSON.stringify({ ...oldState, ...newState }),
      );
      dispatchEvent(new StorageEvent('storage'));
    }, changes);
  }

  /** Returns the last text or URL that the app handed to another app. */
  readOutgoing(): Promise<string | null> {
    return this.page.evaluate(() => localStorage.getItem('dev:outgoing'));
  }

  tap(
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch' = 'button',
  ) {
    return this.page.getByRole(role, { name }).last().click();
  }
}
