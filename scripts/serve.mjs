import { createServer } from 'node:http';

import sirv from 'sirv';

import { WEB_FOLDER } from './shell.mjs';

const port = Number(process.env.PORT ?? 8081);

createServer(sirv(WEB_FOLDER, { dev: true }))
  .on('error', (error) => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${port} is in use. Set PORT to another.` : error.message);
    process.exit(1);
  })
  .listen(port, '127.0.0.1', () => console.log(`Pagefold is at http://localhost:${port}`));
