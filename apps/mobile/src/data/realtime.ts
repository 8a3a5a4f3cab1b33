import { ServerEvent, SOCKET_PATH, SOCKET_UNAUTHENTICATED, type SocketHello } from '@vigie/api';
import * as v from 'valibot';
import { serverAddress } from '../platform/server-address';
import { backoffMs } from './backoff';
import type { Tokens } from './tokens';

const Frame = v.pipe(v.string(), v.parseJson(), ServerEvent);

/** A socket that keeps coming back until it is stopped. */
export class Realtime {
  private socket: WebSocket | null = null;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly tokens: Tokens,
    private readonly onEvent: (event: ServerEvent) => void,
  ) {}

  /** Also replaces an open socket, which may have died unnoticed in the background. */
  connect(): void {
    this.stop();
    const socket = (this.socket = new WebSocket(
      serverAddress.replace(/^http/, 'ws') + SOCKET_PATH,
    ));
    let accessToken: string | null = null;

    const greet = async (): Promise<void> => {
      accessToken = await this.tokens.current();
      socket.send(
        JSON.stringify({ type: 'hello', accessToken: accessToken ?? '' } satisfies SocketHello),
      );
    };
    socket.onopen = () => void greet().catch(() => socket.close());
    socket.onmessage = ({ data }) => {
      const event = v.safeParse(Frame, data);
      if (!event.success) return;
      this.failures = 0;
      this.onEvent(event.output);
    };
    socket.onclose = ({ code }) => {
      if (code === SOCKET_UNAUTHENTICATED) this.tokens.renew(accessToken).catch(() => undefined);
      this.retry = setTimeout(() => this.connect(), backoffMs(this.failures++));
    };
  }

  stop(): void {
    clearTimeout(this.retry);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }
}
