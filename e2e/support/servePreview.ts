import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { API_PORT } from './server';

/** Serves a fresh build on a free port. A build loads faster than Vite's dev server. */
export default async function servePreview() {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'steadyway-preview-'),
  );
  const config = {
    configFile: path.resolve(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { port: 0 },
  } as const;

  process.env.API_PORT = API_PORT;
  await build(config);
  const server = await preview(config);
  // Playwright reads its `baseURL` option from this variable.
  process.env.PLAYWRIGHT_TEST_BASE_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
