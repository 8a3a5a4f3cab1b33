import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refusal } from '../refusal';

/** The built app at `/`. Any other page is one of its screens, so it gets the same document. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(folder), cacheControl: false });

  app.addHook('onSend', async (request, reply) => {
    if (reply.hasHeader('cache-control')) return;
    // An asset's name holds a digest of its content.
    const lasting = request.url.startsWith('/assets/') && reply.statusCode < 400;
    void reply.header('cache-control', lasting ? 'max-age=31536000, immutable' : 'no-cache');
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/api\/|^[^?]*\./.test(request.url);
    if (!isPage) throw refusal('not_found');
    return reply.sendFile('index.html');
  });
}
