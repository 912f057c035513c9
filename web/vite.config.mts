import { join } from 'node:path';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { constants } from '../appSettings.js';
import { precompress } from '../scripts/precompress.mjs';

const { __SENTRY_DSN__: dsn } = constants;

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [
    rnw({ babel: { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] } }),
    {
      // The server lets the page reach these, besides itself.
      name: 'origins',
      generateBundle() {
        const source = JSON.stringify(dsn ? [new URL(dsn).origin] : []);
        this.emitFile({ type: 'asset', fileName: 'origins.json', source });
      },
    },
    precompress,
  ],
  define: Object.fromEntries(
    Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)]),
  ),
  resolve: {
    // Its source, as Metro uses. Its prebuilt worklets are in an older form that Reanimated cannot watch.
    alias: {
      'react-native-reanimated-carousel': join(
        import.meta.dirname,
        '../node_modules/react-native-reanimated-carousel/src/index.tsx',
      ),
    },
  },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 2000 },
});
