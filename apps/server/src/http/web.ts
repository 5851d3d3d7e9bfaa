import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';

/** Files in these folders have a hash of their content in their names. */
const NEVER_CHANGES = /^(_expo|assets)[\\/]/;
const NOT_A_SCREEN = /^(api|sandbox|healthz|_expo|assets)(\/|$)/;

export const holdsWebBuild = (folder: string): boolean => existsSync(join(folder, 'index.html'));

/** Serves the web build, from its `.br` and `.gz` copies where it has them. */
export async function serveWeb(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const lasting = NEVER_CHANGES.test(relative(root, file));
      response.setHeader('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  // A screen's address gets the app. A missing script or route must stay a 404.
  app.get<{ Params: { '*': string } }>('/*', { schema: { hide: true } }, (request, reply) => {
    const wantsPage = request.headers.accept?.includes('text/html');
    if (!wantsPage || NOT_A_SCREEN.test(request.params['*'])) return reply.callNotFound();
    return reply.sendFile('index.html');
  });
}
