import { run } from './shell.mjs';

run('node', ['scripts/setup.mjs']);
run('jest', []);
run('node', ['scripts/build-web.mjs']);
run('playwright', ['test']);
