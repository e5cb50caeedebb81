import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { webFolder } from '../paths';
import type { Api } from './api';
import { notFound, Refusal } from '../refusal';

const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "worker-src 'self' blob:",
  "frame-ancestors 'none'",
  "base-uri 'none'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build under /app/, where its routes cannot collide with the API's. */
export async function serveWebApp(api: Api, folder = webFolder): Promise<void> {
  const open = { config: { public: true }, schema: { hide: true } };
  await api.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
  });
  api.get('/', open, (_, reply) => reply.redirect('/app/'));
  api.get('/app', open, (_, reply) => reply.redirect('/app/'));
  api.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const wanted = request.params['*'];
    const file = path.extname(wanted) ? wanted : 'index.html';
    if (wanted.includes('\0')) throw notFound();
    if (file === 'index.html' && !existsSync(path.join(folder, file))) {
      throw new Refusal('not_built', 'The web app has not been built. Run: npm run build');
    }
    return reply
      .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('content-security-policy', PAGE_POLICY)
      .header('referrer-policy', 'no-referrer')
      .sendFile(file);
  });
}
