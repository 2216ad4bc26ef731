const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const { concurrently } = require('concurrently');

const accounts = require('./accounts.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PUBLIC_HOST = process.env.DEV_HOST ?? '127.0.0.1';
const API_URL = `http://${PUBLIC_HOST}:8000`;
const PREVIEW_URL = `http://${PUBLIC_HOST}:8081`;
const RUN_IN_SERVER = 'poetry -C server run';

const SERVER_ENVIRONMENT = {
  PORTAL_URL: `${PREVIEW_URL}/portal`,
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'demo_settings',
  PUBLIC_URL: API_URL,
  PREVIEW_ORIGINS: `${PREVIEW_URL},http://localhost:8081`,
  PYTHONPATH: __dirname,
  PYTHONUNBUFFERED: '1',
};
const JOB_ENVIRONMENT = { ...SERVER_ENVIRONMENT, DATABASE_POOL_SIZE: '0' };

const PROCESSES = [
  {
    name: 'api',
    command: `${RUN_IN_SERVER} uvicorn config.asgi:application --host ${PUBLIC_HOST} --port 8000 --log-level warning --reload --reload-dir config --reload-dir fernwell`,
    env: SERVER_ENVIRONMENT,
  },
  {
    name: 'worker',
    command: `${RUN_IN_SERVER} celery --app config --quiet worker --pool=solo`,
    env: JOB_ENVIRONMENT,
  },
  {
    name: 'beat',
    command: `${RUN_IN_SERVER} celery --app config --quiet beat --schedule ../.local/celery-beat`,
    env: JOB_ENVIRONMENT,
  },
  { name: 'metro', command: `metro serve --host ${PUBLIC_HOST} --port 8081` },
];

/** Exits if `command` fails. With `failureMessage`, prints that instead of the command's output. */
function runStep(command, failureMessage) {
  const stdio = failureMessage ? 'ignore' : 'inherit';
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    shell: true,
    stdio,
  });
  if (status === 0) {
    return;
  }
  if (failureMessage) {
    console.error(failureMessage);
  }
  process.exit(1);
}

async function waitUntilServed(url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await delay(1000);
  }
}

async function printInstructions() {
  await waitUntilServed(`${API_URL}/health`);
  await waitUntilServed(
    `${PREVIEW_URL}/dev/index.bundle?platform=web&dev=true`,
  );
  console.log(
    `\nFernwell is ready.\n\n  Preview        ${PREVIEW_URL}\n  API            ${API_URL}\n  Staff console  ${API_URL}/staff/\n`,
  );
  for (const { email, password, description } of accounts) {
    console.log(`  ${email.padEnd(20)} ${password}  ${description}`);
  }
  console.log('\nEmails, sign-in codes included, are printed here.\n');
}

runStep(
  'poetry --version',
  'Poetry is not on PATH. Install Python 3.11 or newer and Poetry 2.',
);
runStep(
  `${RUN_IN_SERVER} python -c "import django"`,
  'The server’s packages are missing. Run: poetry -C server install',
);
runStep(`${RUN_IN_SERVER} python -m database`);
runStep(`${RUN_IN_SERVER} python -m seed`);
fs.mkdirSync(path.join(ROOT_DIRECTORY, '.local'), { recursive: true });

console.log('Starting. The first preview build takes about a minute.');
const { result } = concurrently(PROCESSES, {
  cwd: ROOT_DIRECTORY,
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
});
result.then(
  () => process.exit(0),
  () => process.exit(1),
);
printInstructions();
