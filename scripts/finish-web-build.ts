/** Run in a web app's folder after its build: tells its service worker the files, and compresses them ahead of time. */
import { hash } from 'node:crypto';
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

process.chdir('dist');
const files = globSync('**/*.{html,js,css,json,png}').map((file) => file.replaceAll('\\', '/'));

if (files.includes('sw.js')) {
  const page = readFileSync('index.html', 'utf8');
  // Scripts that load on demand, such as Sentry's, are not needed offline.
  const needed = files.filter((file) => !file.endsWith('.js') || page.includes(file));
  const release = { id: hash('sha1', page), files: needed.map((file) => `/${file}`) };
  writeFileSync('sw.js', `self.release = ${JSON.stringify(release)};\n${readFileSync('sw.js', 'utf8')}`);
}

for (const file of files.filter((name) => /\.(js|css)$/.test(name) && name !== 'sw.js')) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(
    `${file}.br`,
    brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }),
  );
}
