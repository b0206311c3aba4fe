import { readFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import { drive } from './driver';

// Software WebGL remarks on its own speed, and the browser on a context that a test has taken away.
const DRIVER_NOISE = /GL Driver Message|GPU stall|CONTEXT_LOST_WEBGL/;

export const kicksFixture = (name) => readFileSync(`tests/fixtures/kicks/${name}`);

export const test = base.extend({
  /** What a test that breaks the browser's storage expects its libraries to log. */
  expectedNoise: [null, { option: true }],

  /** Opens the app on a page. Every test then also shows a clean console and no request to another host. */
  async openApp({ baseURL, expectedNoise }, provide) {
    const faults = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !DRIVER_NOISE.test(message.text()))
          faults.push(message.text());
      });
      page.on('request', (request) => {
        if (/^(http|ws)/.test(request.url()) && !request.url().startsWith(`${baseURL}/`)) faults.push(request.url());
      });
      await page.goto('/');
      return drive(page);
    });
    expect(faults.filter((fault) => !expectedNoise?.test(fault))).toEqual([]);
  },

  app: async ({ page, openApp }, provide) => provide(await openApp(page)),

  /** Opens the app in another profile, as a fresh install. */
  async freshInstall({ browser, openApp }, provide) {
    const context = await browser.newContext();
    await provide(async () => openApp(await context.newPage()));
    await context.close();
  },
});

export { expect };
