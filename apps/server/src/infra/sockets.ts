import type { WebSocket } from '@fastify/websocket';
import { SOCKET_UNAUTHENTICATED, SocketHello, type ServerEvent } from '@vigie/api';
import * as v from 'valibot';
import type { RawData } from 'ws';
import type { Broadcast } from './broadcast';
import type { Context } from './context';

const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const Hello = v.pipe(v.string(), v.parseJson(), SocketHello);

interface Connection {
  socket: WebSocket;
  sessionId: string;
}

/** This server's open sockets, by the person on each. */
export class Sockets {
  private readonly byUser = new Map<string, Set<Connection>>();

  constructor(private readonly ctx: Context) {}

  accept(socket: WebSocket): void {
    const silence = setTimeout(() => socket.close(SOCKET_UNAUTHENTICATED), HELLO_WITHIN_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (frame) => {
      clearTimeout(silence);
      void this.greet(socket, frame);
    });
  }

  deliver(message: Broadcast): void {
    if ('revokedSession' in message) {
      for (const { socket, sessionId } of this.all()) {
        if (sessionId === message.revokedSession) socket.close(SOCKET_UNAUTHENTICATED);
      }
      return;
    }
    for (const userId of message.to) {
      for (const { socket } of this.byUser.get(userId) ?? []) send(socket, message.event);
    }
  }

  /** After a gap in the broadcasts: clients connect again, are checked again, and refetch. */
  dropAll(): void {
    for (const { socket } of this.all()) socket.close();
  }

  private all(): Connection[] {
    return [...this.byUser.values()].flatMap((connections) => [...connections]);
  }

  private async greet(socket: WebSocket, frame: RawData): Promise<void> {
    const hello = v.safeParse(Hello, (frame as Buffer).toString());
    const caller = hello.success ? await this.ctx.tokens.verify(hello.output.accessToken) : null;
    if (!caller) socket.close(SOCKET_UNAUTHENTICATED);
    if (!caller || socket.readyState !== socket.OPEN) return;

    const connection = { socket, sessionId: caller.sessionId };
    const connections = this.byUser.get(caller.id) ?? new Set();
    this.byUser.set(caller.id, connections.add(connection));

    // Pings keep proxies from closing an idle socket; the token's end clears a dead one.
    const ping = setInterval(() => {
      if (this.ctx.clock.now() < caller.expiresAt) socket.ping();
      else socket.close(SOCKET_UNAUTHENTICATED);
    }, PING_EVERY_MS);
    socket.once('close', () => {
      clearInterval(ping);
      connections.delete(connection);
      if (connections.size === 0) this.byUser.delete(caller.id);
    });
    send(socket, { type: 'ready' });
  }
}

function send(socket: WebSocket, event: ServerEvent): void {
  if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(event));
}
