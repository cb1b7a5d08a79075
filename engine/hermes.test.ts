import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { transformSync } from '@babel/core';

import { checkWithQpdf, everythingIn, pageTexts } from './testing/readers';
import { sample, saved } from './testing/workspace';

const folder = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
  'win32-x64': 'win64-bin',
}[`${process.platform}-${process.arch}`];
const inputs = {
  rich: sample('rich-alpha.pdf'),
  packed: sample('packed.pdf'),
  rc4: sample('locked-rc4.pdf'),
  font: join(__dirname, '../assets/fonts/NotoSans-Regular.ttf'),
};

function runOnHermes() {
  const bundle = execFileSync(
    require.resolve('esbuild/bin/esbuild'),
    [join(__dirname, 'testing/hermesEntry.ts'), '--bundle', '--log-level=error'],
    { encoding: 'utf8', maxBuffer: 2 ** 26 },
  );
  const { code } = transformSync(bundle, {
    configFile: false,
    compact: true,
    filename: 'engine.js',
    presets: [['@react-native/babel-preset', { enableBabelRuntime: false, unstable_transformProfile: 'default' }]],
  });
  const literals = JSON.stringify(
    Object.fromEntries(Object.entries(inputs).map(([name, path]) => [name, readFileSync(path, 'hex')])),
  );
  const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), folder, 'hermes');
  const script = saved(Buffer.from(`var INPUTS = ${literals};\n${code}`));
  return JSON.parse(execFileSync(hermes, ['-w', script], { encoding: 'utf8' }));
}

// The VM is not published for Linux on Arm.
(folder ? it : it.skip)(
  'inspects, merges, extracts, sets text, locks and unlocks on the Hermes VM',
  () => {
    const { failure, facts, outputs } = runOnHermes();
    expect(failure).toBeUndefined();
    expect(facts).toEqual({ pageCount: 5, isEncrypted: false, needsPassword: false });
    const [merged, extracted, text, locked, unlocked] = Object.values(outputs).map((hex) =>
      saved(Buffer.from(hex, 'hex')),
    );
    for (const path of [merged, extracted, text, unlocked]) checkWithQpdf(path);
    expect(checkWithQpdf(locked, 'pässwört 密码')).toContain('AESv3');
    expect(pageTexts(merged)).toEqual(
      [inputs.rich, inputs.packed, inputs.rc4].flatMap((path) => pageTexts(path, 'abcd1234')),
    );
    expect(new Set(everythingIn(extracted).match(/Alpha-P\d/g))).toEqual(new Set(['Alpha-P1', 'Alpha-P3']));
    expect(pageTexts(text)).toEqual(['Note\nПривет, κόσμε']);
    expect(pageTexts(unlocked)).toEqual(pageTexts(inputs.rich));
  },
  300_000,
);
