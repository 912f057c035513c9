import { join } from 'node:path';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { precompress } from '../scripts/precompress.mjs';

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  plugins: [
    rnw({ babel: { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] } }),
    precompress,
  ],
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
