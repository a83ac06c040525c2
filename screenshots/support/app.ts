import { expect, type Page, type Request } from '@playwright/test';

import type { Account } from '../../e2e/support/backend';
import type { Phone } from '../../e2e/support/phone';
import type { Language } from '../../src/api/schema';
import { i18n } from '../../src/i18n';
import type { ColorScheme } from '../../src/theme';
import type { ContactSheet } from './contactSheet';
import { listDefects, scrollDown, waitForStableDocument } from './inPage';

export interface Variant {
  language: Language;
  appearance: ColorScheme;
  hasLargeText?: boolean;
}

/** Longer than the app's debounce delays and transitions. */
const IDLE_MS = 400;

// The browser ignores allowFontScaling and maxFontSizeMultiplier, so the exceptions are repeated here.
const LARGE_TEXT_CSS = `
  body { text-size-adjust: 130%; }
  [role=tab] { text-size-adjust: 115%; }
  [aria-hidden=true], [role=img], [aria-label=Aaspaas] { text-size-adjust: 100%; }`;

/** Drives the app by translation key, so that a scene runs in every language. */
export class App {
  readonly page: Page;
  private readonly pendingRequests = new Set<Request>();
  private lastResponseTime = 0;

  constructor(
    private readonly phone: Phone,
    private readonly variant: Variant,
    private readonly sheet: ContactSheet,
  ) {
    this.page = phone.page;
    const finishRequest = (request: Request) => {
      this.pendingRequests.delete(request);
      this.lastResponseTime = Date.now();
    };
    this.page.on('request', request => this.pendingRequests.add(request));
    this.page.on('requestfinished', finishRequest);
    this.page.on('requestfailed', finishRequest);
  }

  async launch(account?: Account) {
    const { language, appearance, hasLargeText } = this.variant;
    this.pendingRequests.clear();
    await this.phone.launch(account, { storedItems: { language, appearance } });
    if (hasLargeText) {
      await this.page.addStyleTag({ content: LARGE_TEXT_CSS });
    }
  }

  /** Returns the plural form of a message, with its placeholders unfilled. */
  translate(key: string): string {
    return i18n.t(key, {
      lng: this.variant.language,
      count: 2,
      skipInterpolation: true,
    });
  }

  /** Returns a pattern for text that starts with the translation of key, whatever fills its placeholders. */
  matchText(key: string): RegExp {
    const pattern = this.translate(key)
      .split(/\{\{\w+\}\}/)
      .map(part => part.replace(/[.*+?^$()[\]|\\]/g, '\\$&'))
      .join('.+')
      .replace(/\s/g, '\\s');
    return new RegExp(`^${pattern}(\\s|$)`);
  }

  tap(key: string, role?: Parameters<Phone['tap']>[1]) {
    return this.phone.tap(this.matchText(key), role);
  }

  /** Taps the first button that shows text anywhere inside it, such as a card with a job title. */
  tapItem(text: string | RegExp) {
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(text) })
      .first()
      .click();
  }

  fill(labelKey: string, text: string) {
    return this.page
      .getByRole('textbox', { name: this.matchText(labelKey) })
      .last()
      .fill(text);
  }

  goBack() {
    // The name must match in full: in Hindi and Marathi, Withdraw starts with the word for Back.
    return this.phone.tap(
      new RegExp(`^${this.translate('common:action.back')}$`),
    );
  }

  async closeModal() {
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  waitUntilToastHides() {
    return this.page.getByRole('status').waitFor({ state: 'hidden' });
  }

  /** Keeps waitUntilIdle from waiting for a request that is stalled on purpose. */
  ignoreRequest(request: Request) {
    this.pendingRequests.delete(request);
  }

  /** Waits until the screen has stopped changing and no request is pending. */
  async waitUntilIdle() {
    await expect(async () => {
      await this.page.evaluate(waitForStableDocument, IDLE_MS);
      expect([...this.pendingRequests].map(request => request.url())).toEqual(
        [],
      );
      expect(Date.now() - this.lastResponseTime).toBeGreaterThan(IDLE_MS);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  async capture(label: string): Promise<Buffer> {
    await this.waitUntilIdle();
    expect.soft(await this.page.evaluate(listDefects), label).toEqual([]);
    return this.sheet.add(label);
  }

  /** Captures the open sheet or dialog, and closes it. */
  async captureModal(label: string) {
    await expect(this.page.getByRole('dialog')).toBeVisible();
    await this.capture(label);
    await this.closeModal();
  }

  /** Captures a screen from its top down, in at most maxPartCount screenshots. */
  async captureScrolling(label: string, maxPartCount = 5) {
    await this.capture(label);
    for (
      let part = 2;
      part <= maxPartCount && (await this.page.evaluate(scrollDown));
      part++
    ) {
      await this.capture(`${label} ${part}`);
    }
  }
}
