// Draws the icon, splash and favicon: node assets/draw-icons.mjs PATH_TO_CHROMIUM
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const BACKDROP = `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="#4F46E5"/><stop offset=".55" stop-color="#7C3AED"/><stop offset="1" stop-color="#DB2777"/>
  </linearGradient>`;

// Two sheets coming together, the front one with its corner folded down.
const MARK = `
  <rect x="252" y="246" width="410" height="530" rx="56" fill="#fff" opacity=".38" transform="rotate(-11 457 511)"/>
  <path d="M392 236h214l160 160v336a56 56 0 0 1-56 56H392a56 56 0 0 1-56-56V292a56 56 0 0 1 56-56z" fill="#fff"/>
  <path d="M606 236l160 160H650a44 44 0 0 1-44-44z" fill="#C4B5FD"/>
  <path d="M430 520h242M430 604h242M430 688h130" stroke="#6D3DEB" stroke-width="38" stroke-linecap="round"/>`;

const tile = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="url(#brand)"/>`;
const mark = (scale) => `<g transform="translate(512 512) scale(${scale}) translate(-500 -512)">${MARK}</g>`;

const PICTURES = [
  { file: 'icon.png', size: 1024, shapes: tile(0) + mark(1.1) },
  // Android shows the middle two thirds of this layer.
  { file: 'adaptive-icon.png', size: 1024, shapes: tile(0) + mark(0.74) },
  { file: 'splash-icon.png', size: 512, shapes: tile(512) + mark(1) },
  { file: 'favicon.png', size: 64, shapes: tile(230) + mark(1.3) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { file, size, shapes } of PICTURES) {
  await page.setContent(`<svg width="${size}" height="${size}" viewBox="0 0 1024 1024">${BACKDROP}${shapes}</svg>`);
  await page.locator('svg').screenshot({ path: fileURLToPath(new URL(file, import.meta.url)), omitBackground: true });
}
await browser.close();
