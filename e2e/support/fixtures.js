const { test: baseTest, expect } = require('@playwright/test');

const { API_URL, PREVIEW_URL } = require('./environment');
const { startArrangeProcess } = require('./startArrangeProcess');

// Chromium logs every refused or failed request, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

const test = baseTest.extend({
  arrange: [
    async ({}, use) => {
      const { arrange, stop } = startArrangeProcess();
      await use(arrange);
      stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(user, contextOptions)` opens the app on a new phone, signed in as `user.email`
   * if a user is given, and resolves to its page. A console error fails the test.
   * The option `routes` maps URLs to handlers that intercept requests from the first one on.
   */
  openApp: async ({ browser, arrange }, use) => {
    const contexts = [];
    const consoleErrors = [];

    await use(async (user, { routes = {}, ...contextOptions } = {}) => {
      const localStorage = [{ name: 'apiBaseUrl', value: API_URL }];
      if (user) {
        const session = await arrange('people.create_session', {
          email: user.email,
        });
        localStorage.push({
          name: 'keychain:credentials',
          value: JSON.stringify(session),
        });
      }
      const context = await browser.newContext({
        storageState: {
          cookies: [],
          origins: [{ origin: PREVIEW_URL, localStorage }],
        },
        ...contextOptions,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.stack));
      page.on('console', message => {
        if (
          message.type() === 'error' &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          consoleErrors.push(message.text());
        }
      });
      for (const [url, handleRoute] of Object.entries(routes)) {
        await page.route(url, handleRoute);
      }
      await page.goto('/app');
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(consoleErrors).toEqual([]);
  },
});

module.exports = { test, expect };
