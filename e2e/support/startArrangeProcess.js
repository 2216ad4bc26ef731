const { spawn } = require('node:child_process');
const readline = require('node:readline');

const { ROOT_DIRECTORY, SERVER_ENVIRONMENT } = require('./environment');

/** Starts the Python process that runs the functions in e2e/arrange. */
function startArrangeProcess() {
  const child = spawn(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'arrange'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...SERVER_ENVIRONMENT, DATABASE_POOL_SIZE: '0' },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const replyLines = readline.createInterface(child.stdout);
  const replies = replyLines[Symbol.asyncIterator]();

  /** Calls "module.function" with `parameters` as keyword arguments, and resolves to its result. */
  async function arrange(name, parameters = {}) {
    child.stdin.write(`${JSON.stringify({ name, parameters })}\n`);
    const { value: line, done } = await replies.next();
    if (done) {
      throw new Error(`The arrange process exited during ${name}.`);
    }
    const { result, error } = JSON.parse(line);
    if (error) {
      throw new Error(error);
    }
    return result;
  }

  return { arrange, stop: () => child.stdin.end() };
}

module.exports = { startArrangeProcess };
