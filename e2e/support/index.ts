import { test as base, expect } from '@playwright/test';

import { PhonePage } from './phonePage';

const LOOPBACK = ['', 'localhost', '127.0.0.1', '[::1]'];

export { expect, PhonePage };

export const test = base.extend<{ phone: PhonePage; faults: string[] }>({
  phone: ({ page }, provide) => provide(new PhonePage(page)),

  /** Console errors, uncaught errors and requests off loopback. Any that is left fails the test. */
  faults: [
    async ({ context }, provide) => {
      const faults: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`console: ${message.text()}`);
      });
      context.on('weberror', (uncaught) => faults.push(`uncaught: ${uncaught.error().stack}`));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (!LOOPBACK.includes(url.hostname)) faults.push(`request: ${url}`);
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
