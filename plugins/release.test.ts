import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '..');
const project = mkdtempSync(join(tmpdir(), 'pagefold-native-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const expo = (cwd, ...args) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });

const permissionsIn = (manifest) =>
  [...manifest.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    isRemoved: tag.includes('tools:node="remove"'),
  }));

// Generates the two native projects, as a release build would, with no native toolchain.
beforeAll(() => {
  for (const entry of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(join(ROOT, entry), join(project, entry), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  expo(project, 'prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

test('an Android release asks for no permission but vibration, whatever the libraries declare', () => {
  const lock = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  const libraryManifests = Object.keys(lock.packages)
    .map((folder) => join(ROOT, folder, 'android/src/main'))
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
    .filter((path) => /AndroidManifest\w*\.xml$/.test(path));
  const own = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));
  const removed = own.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const asked = [...own, ...libraryManifests.flatMap((path) => permissionsIn(readFileSync(path, 'utf8')))];

  expect(libraryManifests.length).toBeGreaterThan(10);
  expect(removed).toEqual(expect.arrayContaining(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']));
  expect(new Set(asked.map(({ name }) => name).filter((name) => !removed.includes(name)))).toEqual(
    new Set(['VIBRATE']),
  );
});

test('an Android debug build keeps INTERNET', () => {
  expect(permissionsIn(read('android/app/src/debug/AndroidManifest.xml'))).toContainEqual({
    name: 'INTERNET',
    isRemoved: false,
  });
});

test('Android neither backs up nor transfers the files', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_extraction"');
  expect(read('android/app/src/main/res/xml/no_extraction.xml')).toMatch(/<device-transfer>\s*<exclude domain="root"/);
});

test('both platforms offer the app for PDFs, and iOS hands over a copy and exposes no folder', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    '<data android:scheme="content" android:mimeType="application/pdf"/>',
  );
  const plist = read('ios/Pagefold/Info.plist').replace(/\s/g, '');
  expect(plist).toContain('<key>LSItemContentTypes</key><array><string>com.adobe.pdf</string></array>');
  expect(plist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
  expect(plist).toContain('<key>UIFileSharingEnabled</key><false/>');
  expect(plist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});
