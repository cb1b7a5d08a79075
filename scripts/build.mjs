import { installPackagesIfNeeded, run } from './shell.mjs';

installPackagesIfNeeded();
run('node', ['scripts/build-web.mjs']);

// React Native ships the Hermes compiler for Linux on x64 only.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
const bytecode = hasCompiler ? [] : ['--no-bytecode'];
run('expo', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native', ...bytecode], {
  // The public folder is for browsers alone.
  EXPO_PUBLIC_FOLDER: 'none',
});
