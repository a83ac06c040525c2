import path from 'node:path';

import type { Account } from '../../e2e/support/backend';
import { test as base } from '../../e2e/support/fixtures';
import { App, type Variant } from './app';
import { ContactSheet } from './contactSheet';

interface Fixtures {
  variant: Variant;
  sheet: ContactSheet;
  app: App;
  /** The test logins of the sample data. Scenes share them, so none may change their data. */
  seeker: Account;
  recruiter: Account;
}

/** A test is a scene: its screenshots make one contact sheet, or several if they are many. */
export const test = base.extend<Fixtures>({
  variant: [{ language: 'en', appearance: 'light' }, { option: true }],
  async sheet({ page }, provide, { project, title }) {
    const sheet = new ContactSheet(page);
    await provide(sheet);
    await sheet.write(
      path.join('build/screenshots', project.name, title.replaceAll(' ', '-')),
    );
  },
  app: ({ phone, variant, sheet }, provide) =>
    provide(new App(phone, variant, sheet)),
  seeker: async ({ backend }, provide) =>
    provide(await backend.signIn('9000000001')),
  recruiter: async ({ backend }, provide) =>
    provide(await backend.signIn('9000000002')),
});
