import fs from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** The server sends these to browsers that accept gzip. */
const precompress: Plugin = {
  name: 'precompress',
  writeBundle({ dir = '' }, bundle) {
    for (const name of Object.keys(bundle).filter(file => /\.(js|ttf)$/.test(file))) {
      const path = join(dir, name);
      fs.writeFileSync(`${path}.gz`, gzipSync(fs.readFileSync(path), { level: 9 }));
    }
  },
};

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
