import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import { API_PREFIX, IDEMPOTENCY_HEADER, UPLOAD_TYPE } from '@vigie/api';
import { MINUTE_MS } from '@vigie/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { SignedIn } from '../access-tokens';
import type { Context } from '../context';
import { refusal } from '../refusal';
import { authorize } from './authorize';
import { once } from './idempotency';
import { inputReader } from './read-input';
import type { Cookies, Download, Route } from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: SignedIn | null;
  }
}

/** Loose for an address, since a mobile carrier puts thousands of people behind one. */
const PER_MINUTE = { user: 300, address: 1200 };

export async function serveApi(
  app: FastifyInstance,
  ctx: Context,
  routes: readonly Route[],
): Promise<void> {
  app.decorateRequest('caller', null);
  // An upload is left unread, for its use case to stream.
  app.addContentTypeParser(UPLOAD_TYPE, (_request, _body, done) => done(null));
  await app.register(cookie);
  await app.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    keyGenerator: ({ caller, ip }) => caller?.id ?? ip,
    max: ({ caller }) =>
      Math.ceil(PER_MINUTE[caller ? 'user' : 'address'] * ctx.settings.rateLimitFactor),
    errorResponseBuilder: (_, { ttl }) =>
      refusal('rate_limited', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });

  for (const { endpoint, run } of routes) {
    const readInput = inputReader(endpoint);
    app.route({
      method: endpoint.method,
      url: API_PREFIX + endpoint.path,
      // Before the body is read, so a stranger cannot make the server parse anything.
      onRequest: async (request, reply) => {
        void reply.header('cache-control', 'no-store');
        // A file is judged by its content, whatever it is said to be.
        if (endpoint.upload) request.headers['content-type'] = UPLOAD_TYPE;
        request.caller = await authorize(
          ctx.tokens,
          endpoint.access,
          request.headers.authorization,
        );
      },
      handler: async (request, reply) => {
        const { caller } = request;
        const input = readInput(request);
        const exchange = {
          cookies: cookiesOf(request, reply, ctx.settings.https),
          file: request.raw,
        };
        if (endpoint.download)
          return sendFile(reply, (await run(ctx, caller, input, exchange)) as Download);
        if (!endpoint.idempotent || !caller) return run(ctx, caller, input, exchange);

        const key = request.headers[IDEMPOTENCY_HEADER];
        const command = { userId: caller.id, key, request: [endpoint.path, input] };
        return ctx.transaction((tx) => once(tx, command, () => run(tx, caller, input, exchange)));
      },
    });
  }
}

function sendFile(reply: FastifyReply, { stream, bytes, type, name }: Download): FastifyReply {
  if (name) void reply.header('content-disposition', `attachment; filename="${name}"`);
  return reply
    .headers({ 'content-length': bytes, 'cache-control': 'private, max-age=3600' })
    .type(type)
    .send(stream);
}

function cookiesOf(request: FastifyRequest, reply: FastifyReply, secure: boolean): Cookies {
  const options = {
    httpOnly: true,
    sameSite: 'strict',
    path: `${API_PREFIX}/auth`,
    secure,
  } as const;
  return {
    get: (name) => request.cookies[name],
    set: (name, value, maxAge) => void reply.setCookie(name, value, { ...options, maxAge }),
  };
}
