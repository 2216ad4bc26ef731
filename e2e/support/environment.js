const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8181';
const API_URL = `http://127.0.0.1:${API_PORT}`;
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
// The port names everything that a run owns, so runs on different ports share nothing.
const RUN_NAME = `fernwell_e2e_${API_PORT}`;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', API_PORT);
const EMAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'email');

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///fernwell');
databaseUrl.pathname = RUN_NAME;

const SERVER_ENVIRONMENT = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'config.settings.development',
  PYTHONPATH: ['server', 'dev', 'e2e']
    .map(name => path.join(ROOT_DIRECTORY, name))
    .join(path.delimiter),
  DATABASE_URL: databaseUrl.href,
  REDIS_PREFIX: RUN_NAME,
  PUBLIC_URL: API_URL,
  PORTAL_URL: `${PREVIEW_URL}/portal`,
  PREVIEW_ORIGINS: PREVIEW_URL,
  MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
  EMAIL_URL: `filemail:///${EMAIL_DIRECTORY}`,
};

module.exports = {
  API_PORT,
  API_URL,
  EMAIL_DIRECTORY,
  OUTPUT_DIRECTORY,
  PREVIEW_PORT,
  PREVIEW_URL,
  ROOT_DIRECTORY,
  SERVER_ENVIRONMENT,
};
