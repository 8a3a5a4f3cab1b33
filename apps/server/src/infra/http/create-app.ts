import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { API_PREFIX, contract, SOCKET_PATH, type Endpoint } from '@vigie/api';
import { LIMITS } from '@vigie/domain';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { refusal } from '../refusal';
import type { Sockets } from '../sockets';
import { serveApi } from './api';
import { sendError } from './errors';
import { openApiDocument } from './openapi';
import type { Route } from './route';
import { serveWebApp } from './web-app';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export async function createApp(
  ctx: Context,
  routes: readonly Route[],
  sockets: Sockets,
): Promise<FastifyInstance> {
  const { trial, https, webDir, mapTiles } = ctx.settings;
  const endpoints = Object.entries<Endpoint>(contract).filter(([, e]) => trial || !e.trialOnly);
  const unserved = endpoints.find(([, endpoint]) => !routes.some((r) => r.endpoint === endpoint));
  if (unserved) throw new Error(`No module serves ${unserved[0]}`);

  const loggerInstance: FastifyBaseLogger = ctx.log;
  const app = fastify({
    loggerInstance,
    // Fastify's own lines carry the address and the query, which is what someone typed.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    log.info(
      { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) },
      'request',
    );
  });

  app.addHook('preClose', () => {
    // A browser opens connections ahead of need, and those would hold up a stop for a minute.
    setTimeout(() => app.server.closeAllConnections(), trial ? 500 : 10_000).unref();
    return Promise.resolve();
  });

  if (trial) {
    // Anyone who reaches the trial can sign in, so a web page must not get here by its own name.
    app.addHook('onRequest', (request, _reply, done) => {
      done(LOOPBACK.includes(request.hostname) ? undefined : refusal('forbidden'));
    });
  }
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:', ...(mapTiles ? [new URL(mapTiles.url).origin] : [])],
        upgradeInsecureRequests: https ? [] : null,
      },
    },
    strictTransportSecurity: https,
  });
  await app.register(websocket, { options: { maxPayload: LIMITS.socketFrameBytes } });

  const document = openApiDocument(endpoints);
  app.get('/healthz', () => ({ status: 'ok' }));
  app.get(`${API_PREFIX}/openapi.json`, () => document);
  app.get(SOCKET_PATH, { websocket: true }, (socket) => sockets.accept(socket));
  await app.register((scope) => serveApi(scope, ctx, routes));
  await serveWebApp(app, webDir);
  return app;
}
