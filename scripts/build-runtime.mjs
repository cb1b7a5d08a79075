// Packs the engine's worker and pdf.js, with everything that they would fetch, into public/runtime.js.
import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { ROOT } from './shell.mjs';

const PDFJS = join(ROOT, 'node_modules/pdfjs-dist');
const PDFJS_DATA = { cmaps: /\.bcmap$/, standard_fonts: /\.(pfb|ttf)$/, wasm: /^(jbig2|openjpeg)\.wasm$/ };

async function bundle(options) {
  const { outputFiles } = await build({
    absWorkingDir: ROOT,
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: 'es2022',
    loader: { '.ttf': 'base64' },
    // pdf.js reads import.meta only under Node.
    logOverride: { 'empty-import-meta': 'silent' },
    ...options,
  });
  return outputFiles[0].text;
}

const pdfjsData = Object.entries(PDFJS_DATA).flatMap(([folder, pattern]) =>
  readdirSync(join(PDFJS, folder))
    .filter((name) => pattern.test(name))
    .map((name) => [name, readFileSync(join(PDFJS, folder, name), 'base64')]),
);

const data = {
  engineWorkerSource: await bundle({ entryPoints: ['platform/browser/worker.ts'] }),
  pdfjsWorkerSource: await bundle({ entryPoints: [join(PDFJS, 'legacy/build/pdf.worker.mjs')] }),
  pdfjsData: Object.fromEntries(pdfjsData),
};
// Bundled with no splitting, import() only puts off running the module.
const contents = `window.pagefoldRuntime = {
  ...${JSON.stringify(data)},
  loadPdfjs: () => import('pdfjs-dist/legacy/build/pdf.mjs'),
};`;

// Another build may be copying the file right now.
const draft = join(ROOT, `node_modules/.runtime-${process.pid}.js`);
writeFileSync(draft, await bundle({ stdin: { contents, resolveDir: ROOT } }));
renameSync(draft, join(ROOT, 'public/runtime.js'));
