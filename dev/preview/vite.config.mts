import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { getStackSettings } from '../runner/stackSettings.mts';
import { createMapTilesPlugin } from './map/mapTilesPlugin.mts';

const resolvePath = (relativePath: string) =>
  fileURLToPath(new URL(relativePath, import.meta.url));

// Third-party packages ship `.web.*` files. The app has none.
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

export default defineConfig(({ mode }) => {
  const { apiBaseUrl, previewPort } = getStackSettings();
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: resolvePath('.'),
    appType: 'mpa',
    publicDir: resolvePath('../../assets/voices/raw'),
    cacheDir: resolvePath(`../../node_modules/.cache/preview-${previewPort}`),
    clearScreen: false,
    plugins: [createMapTilesPlugin(apiBaseUrl)],
    define: { ...define, API_BASE_URL: JSON.stringify(apiBaseUrl) },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    server: {
      host: '127.0.0.1',
      port: previewPort,
      strictPort: true,
      fs: {
        allow: [
          '.',
          '../fakes',
          '../utils',
          '../../App.tsx',
          '../../src',
          '../../node_modules',
        ].map(resolvePath),
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: ['index.html', 'phone.html'].map(resolvePath) },
    },
  };
});
