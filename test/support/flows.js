import { test as baseTest, expect } from '@playwright/test';
import { DEMO_LOGINS } from '../../dev/demo/accounts.js';
import { PREVIEW_BUILD_DIRECTORY } from '../../dev/paths.js';
import { servePreview } from '../../dev/preview/vite/servePreview.js';
import { launchPhone } from './flows/launchPhone.js';
import { startTestServer } from './testServer.js';
import { createLocalPurchaseVerifier } from '../../dev/server/localPurchaseVerifier.js';

export { expect };

export const test = baseTest.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright parses the pattern.
    async ({}, provideFixture) => {
      const server = await startTestServer({
        purchaseVerifier: createLocalPurchaseVerifier(),
      });
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provideFixture) => {
      const preview = await servePreview({
        outputDirectory: PREVIEW_BUILD_DIRECTORY,
        logins: DEMO_LOGINS,
        apiUrl: server.url,
        mailbox: server.mailbox,
      });
      await provideFixture(preview.url);
      await preview.stop();
    },
    { scope: 'worker' },
  ],

  openPhone: async ({ browser, previewUrl }, provideFixture) => {
    const phones = [];
    await provideFixture(async options => {
      const phone = await launchPhone({ browser, previewUrl, ...options });
      phones.push(phone);
      return phone;
    });
    const consoleProblems = phones.flatMap(phone =>
      phone.takeConsoleProblems(),
    );
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(consoleProblems, 'console errors and warnings').toEqual([]);
  },
});
