import path from 'node:path';

const runningApiPort = process.env.E2E_RUNNING_API_PORT;

export const API_PORT = runningApiPort ?? process.env.E2E_API_PORT ?? '8100';
export const API_BASE_URL = `http://127.0.0.1:${API_PORT}`;

/**
 * Settings for a server that shares nothing with `npm run dev`, or undefined
 * when the tests use a server that is already running.
 */
export function getServerEnvironment(): Record<string, string> | undefined {
  if (runningApiPort) {
    return undefined;
  }
  return {
    API_PORT,
    SMTP_PORT: process.env.E2E_SMTP_PORT ?? '8125',
    DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgresql:///steadyway_e2e',
    REDIS_URL: process.env.E2E_REDIS_URL ?? 'redis://127.0.0.1:6379/1',
    ROAD_DATA_DIRECTORY: path.resolve(
      __dirname,
      '../../backend/var/e2e-road-data',
    ),
    // The tests name places in the default extracts.
    ROAD_DATA_EXTRACTS: '',
  };
}
