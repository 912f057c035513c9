import fs from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** A Vite plugin. The server sends these files to browsers that accept gzip. */
export const precompress = {
  name: 'precompress',
  writeBundle({ dir }, bundle) {
    for (const name of Object.keys(bundle).filter(file => /\.(js|css|ttf)$/.test(file))) {
      const path = join(dir, name);
      fs.writeFileSync(`${path}.gz`, gzipSync(fs.readFileSync(path), { level: 9 }));
    }
  },
};
