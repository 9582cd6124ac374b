// Serves the exported preview on a free loopback port.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

/** Resolves with `{ url, close() }`. `PREVIEW_DIRECTORY` selects an export other than dev/dist. */
export async function servePreview() {
  const directory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
  if (!existsSync(path.join(directory, 'index.html'))) {
    throw new Error(`${directory} holds no preview. Run "npm run export-preview" first.`);
  }
  const server = createServer(sirv(directory, { etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
