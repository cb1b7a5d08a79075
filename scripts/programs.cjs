const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

function findOnPath(...names) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Undefined leaves it to Playwright, which then uses the browser that it downloaded. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? findOnPath('chromium', 'chromium-browser', 'google-chrome');
}

const CHROMIUM_ARGS = ['--disable-gpu', '--disable-quic'];

module.exports = { findOnPath, findChromium, CHROMIUM_ARGS };
