import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { DEV_PROJECT, runExpo } from './expo';

const BUILD = path.join(DEV_PROJECT, 'dist');
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export interface HostedPage {
  url: string;
  close(): void;
}

/** Writes the production build of the dev page. */
export async function exportPage(): Promise<void> {
  const [code] = await once(runExpo('export', ['--platform', 'web']), 'exit');
  if (code !== 0) throw new Error('The dev page could not be built.');
}

/** Serves the last export on a free loopback port. A path with no extension is a route. */
export async function serveExport(): Promise<HostedPage> {
  const server = createServer(async (request, response) => {
    try {
      const { pathname } = new URL(request.url ?? '/', 'http://localhost');
      const asked = path.posix.normalize(decodeURIComponent(pathname));
      const file = path.extname(asked) ? asked : 'index.html';
      const body = await readFile(path.join(BUILD, file));
      response.writeHead(200, {
        'content-type': CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
        'cache-control': 'max-age=3600',
      });
      response.end(body);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** The page that is running at `EYOT_URL`, or else a fresh production build. */
export async function hostPage(): Promise<HostedPage> {
  if (process.env.EYOT_URL) return { url: process.env.EYOT_URL, close() {} };
  await exportPage();
  return serveExport();
}
