const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');
const { ROOT_DIRECTORY } = require('../support/environment');

const metro = baseConfig.webServer.find(({ name }) => name === 'Metro');

// `npm run check:deployment` starts the servers, so only the preview is started here.
module.exports = defineConfig({
  ...baseConfig,
  outputDir: path.join(ROOT_DIRECTORY, 'test-results', 'deployment'),
  projects: [{ name: 'deployment', timeout: 400000 }],
  use: {
    ...baseConfig.use,
    ignoreHTTPSErrors: true,
    launchOptions: {
      ...baseConfig.use.launchOptions,
      // Production sends no CORS headers, because a phone needs none.
      args: [...baseConfig.use.launchOptions.args, '--disable-web-security'],
    },
  },
  webServer: { ...metro, cwd: ROOT_DIRECTORY },
});
