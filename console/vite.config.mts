import { defineConfig } from 'vite';
import { precompress } from '../scripts/precompress.mjs';

export default defineConfig({
  root: import.meta.dirname,
  base: '/console/',
  plugins: [precompress],
  build: { outDir: '../dist/console', emptyOutDir: true, chunkSizeWarningLimit: 1000 },
});
