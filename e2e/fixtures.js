import { expect, test as baseTest } from '@playwright/test';

import AppDriver from './AppDriver';

/** Provides an AppDriver, then asserts no console error and no request to another origin. */
async function provideApp(page, baseURL, runTest) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (origin !== baseURL && protocol !== 'data:') problems.push(`Request to ${origin}`);
  });
  await runTest(new AppDriver(page));
  expect(problems).toEqual([]);
}

export const test = baseTest.extend({
  app: ({ page, baseURL }, runTest) => provideApp(page, baseURL, runTest),

  /** A second device with its own empty storage. */
  async secondApp({ browser, baseURL }, runTest) {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), baseURL, runTest);
    await context.close();
  },
});
