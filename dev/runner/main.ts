/**
 * Prepares the database and road data, then runs the API, the worker and the preview.
 * `--server-only` leaves out the preview and reloading, for the browser tests.
 */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { assertPortAvailable, assertPythonInstalled } from './prerequisites';
import { resolveDataPaths } from './resolveDataPaths';
import { getStackSettings } from './stackSettings.mts';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
const PYTHON = '.venv/bin/python';
const POLL_INTERVAL_MS = 200;

async function waitUntilReachable(url: string) {
  const isReachable = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isReachable())) {
    // Unreferenced, so that polling ends when the child processes do.
    await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function announceWhenReady(apiBaseUrl: string, previewUrl: string) {
  await waitUntilReachable(`${apiBaseUrl}/health`);
  await waitUntilReachable(previewUrl);
  console.log(
    `\nSteadyway is ready at ${previewUrl} (API at ${apiBaseUrl}, ` +
      `${process.uptime().toFixed(1)} s). Ctrl-C stops it.\n`,
  );
}

async function runStack(): Promise<number> {
  const { values } = parseArgs({
    options: { 'server-only': { type: 'boolean' } },
  });
  const hasPreview = !values['server-only'];
  const { apiPort, apiBaseUrl, smtpPort, previewPort } = getStackSettings();

  assertPythonInstalled(path.join(BACKEND_DIRECTORY, PYTHON));
  await assertPortAvailable(apiPort, 'API_PORT');
  await assertPortAvailable(smtpPort, 'SMTP_PORT');
  if (hasPreview) {
    await assertPortAvailable(previewPort, 'PREVIEW_PORT');
  }

  // The control panel polls the API, which would fill the terminal with access logs.
  process.env.LOG_LEVEL ??= 'WARNING';
  // Without cached bytecode, each of the four Python processes compiles every import again.
  delete process.env.PYTHONDONTWRITEBYTECODE;
  // npm sets INIT_CWD to the directory in which the user ran the command.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  Object.assign(process.env, resolveDataPaths(process.env, baseDirectory));

  // `prepare` reports an unreachable PostgreSQL or Redis itself.
  const preparation = spawnSync(PYTHON, ['-m', 'dev', 'prepare'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) {
    return 1;
  }

  const commands = [
    {
      name: 'api',
      command: `${PYTHON} -m dev api${hasPreview ? ' --reload' : ''}`,
      cwd: BACKEND_DIRECTORY,
    },
    {
      name: 'worker',
      command: `${PYTHON} -m dev worker`,
      cwd: BACKEND_DIRECTORY,
    },
  ];
  if (hasPreview) {
    commands.push({
      name: 'preview',
      command: 'node_modules/.bin/vite -c dev/preview/vite.config.mts -l warn',
      cwd: ROOT_DIRECTORY,
    });
    announceWhenReady(apiBaseUrl, `http://127.0.0.1:${previewPort}`);
  }
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['cyan', 'magenta', 'green'],
  });
  return result.then(
    () => 0,
    () => 1,
  );
}

runStack().then(
  exitCode => {
    process.exitCode = exitCode;
  },
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
