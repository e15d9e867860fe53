import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Feature } from './feature';
import { allowOnPage } from './protection';

const WEB_APP_POLICY = {
  defaultSrc: ["'self'"],
  // The device database is SQLite as WebAssembly, in a worker.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'", 'blob:'],
  styleSrc: ["'self'", "'unsafe-inline'"],
  // Photos are read back from the browser's own addresses.
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  formAction: ["'self'"],
};

/** The bundler puts a hash of the content in these names. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export const webRoutes: Feature = async (app, { webDir }) => {
  if (!webDir) return;
  await app.register(fastifyStatic, { root: resolve(webDir), serve: false, cacheControl: false });

  const page = {
    config: { access: 'public' },
    schema: { hide: true },
    exposeHeadRoute: true,
  } as const;
  for (const url of ['/', '/app']) app.get(url, page, (_, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', page, (request, reply) => {
    const path = request.params['*'];
    // A path without an extension is a screen. A missing script must not be answered with the page.
    const file = extname(path) ? path : 'index.html';
    allowOnPage(reply, WEB_APP_POLICY);
    const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
    return reply.header('cache-control', caching).sendFile(file, { acceptRanges: false });
  });
};
