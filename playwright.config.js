const { defineConfig } = require('@playwright/test');
const which = require('which');

const {
  API_PORT,
  API_URL,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
} = require('./e2e/support/environment');

function findChromium() {
  const chromiumPath = [
    process.env.CHROMIUM_PATH,
    'chromium',
    'chromium-browser',
  ]
    .map(command => command && which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!chromiumPath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
}

module.exports = defineConfig({
  outputDir: OUTPUT_DIRECTORY,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  timeout: 120000,
  expect: { timeout: 15000 },
  projects: [
    // First, because its first journey starts from the empty database.
    { name: 'console', testMatch: 'e2e/staffConsole.spec.js', testDir: 'e2e' },
    {
      name: 'app',
      testDir: 'e2e',
      testIgnore: 'staffConsole.spec.js',
      testMatch: /e2e\/[^/]+\.spec\.js$/,
    },
    { name: 'relay', testDir: 'e2e/relay' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 400000 },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', timeout: 400000 },
  ],
  use: {
    actionTimeout: 20000,
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    viewport: { width: 390, height: 844 },
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        // Each context would start two omnibox renderers. This flag replaces Playwright's
        // own, so it repeats the entries that the tests rely on.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,OptimizationHints,PaintHolding,DestroyProfileOnBrowserClose',
        '--disable-gpu',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: `poetry -C server run sh -c "python -m database --recreate && exec uvicorn config.asgi:application --port ${API_PORT} --log-level warning"`,
      url: `${API_URL}/health`,
      env: SERVER_ENVIRONMENT,
      timeout: 180000,
    },
    {
      name: 'Worker',
      command:
        'poetry -C server run celery --app config --quiet worker --pool solo --without-mingle --without-gossip --loglevel error',
      env: {
        ...SERVER_ENVIRONMENT,
        DATABASE_POOL_SIZE: '0',
        PYTHONWARNINGS: 'ignore:::celery.platforms',
      },
    },
    {
      name: 'Metro',
      command: `metro serve --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      // Waiting for the bundle keeps its first build out of the first test's timeout.
      url: `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
      timeout: 600000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
