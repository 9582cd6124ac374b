// Gives each test a fresh install of the preview, and fails it on an error or an outside request.
import { test as baseTest, expect } from '@playwright/test';

import { openPreview, servePreview } from '../../scripts/preview';

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, runTests) => {
      const server = await servePreview();
      await runTests(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The URL of every request and WebSocket. `blob:` and `data:` URLs never leave the page. */
  async requestLog({ context }, runTest) {
    const urls = [];
    context.on('request', (request) => {
      if (!/^(blob|data):/.test(request.url())) urls.push(request.url());
    });
    context.on('page', (page) => page.on('websocket', (socket) => urls.push(socket.url())));
    await runTest(urls);
  },

  async page({ context, previewUrl, requestLog }, runTest) {
    const page = await context.newPage();
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await openPreview(page, previewUrl);

    await runTest(page);

    expect(errorMessages).toEqual([]);
    expect(requestLog.filter((url) => !url.startsWith(previewUrl))).toEqual([]);
  },
});
