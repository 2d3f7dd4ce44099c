import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Expo puts a 32-digit content hash in the name of each bundle and asset. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
/** The URL of a screen has no file extension. */
const SCREEN_URL = /^[^.?]*(\?|$)/;

export async function registerWebBuild(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, filePath) {
      const isImmutable = HASHED_FILE_NAME.test(filePath);
      response.setHeader(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}

/** True when a browser opens or reloads one of the app's screens. */
export function isScreenRequest({ method, url, headers }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return (method === 'GET' || method === 'HEAD') && acceptsHtml && SCREEN_URL.test(url);
}
