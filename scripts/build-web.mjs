import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run, WEB_FOLDER } from './shell.mjs';

run('node', ['scripts/build-runtime.mjs']);

// Expo exports only to a folder inside the project.
const exported = mkdtempSync(join(ROOT, 'node_modules/.export-'));
process.on('exit', () => rmSync(exported, { recursive: true, force: true }));
run('expo', ['export', '--platform', 'web', '--output-dir', exported]);

const page = join(exported, 'index.html');
const version = createHash('sha256')
  .update(readFileSync(join(exported, 'runtime.js')))
  .digest('hex')
  .slice(0, 16);
const favicon = `data:image/x-icon;base64,${readFileSync(join(exported, 'favicon.ico'), 'base64')}`;
const html = readFileSync(page, 'utf8')
  // A browser asks for the icon only after the page has loaded.
  .replace('/favicon.ico', favicon)
  // Relative addresses let the site be served from any folder.
  .replace(/ (src|href)="\//g, ' $1="./')
  .replace('runtime.js', `runtime.js?v=${version}`);
writeFileSync(page, html);

const PDFJS_FOLDERS = ['', '/cmaps', '/standard_fonts', '/wasm'].map((folder) => `node_modules/pdfjs-dist${folder}`);
const licensesIn = (folder) =>
  readdirSync(join(ROOT, folder))
    .filter((name) => name.startsWith('LICENSE'))
    .map((name) => `${folder}/${name}`);
const licenses = ['assets/fonts/OFL.txt', ...['node_modules/pdf-lib', ...PDFJS_FOLDERS].flatMap(licensesIn)].map(
  (path) => `==== ${path.replace('node_modules/', '')} ====\n\n${readFileSync(join(ROOT, path), 'utf8')}`,
);
writeFileSync(join(exported, 'licenses.txt'), licenses.join('\n\n'));

for (const stale of ['_expo', 'assets']) rmSync(join(WEB_FOLDER, stale), { recursive: true, force: true });
cpSync(exported, WEB_FOLDER, { recursive: true });
console.log(`The site is in ${WEB_FOLDER}`);
