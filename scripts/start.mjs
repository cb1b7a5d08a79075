import { installPackagesIfNeeded, run } from './shell.mjs';

installPackagesIfNeeded();
run('node', ['scripts/build-web.mjs']);
await import('./serve.mjs');
