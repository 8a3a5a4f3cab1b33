import { ApiError, createClient, type Client, type Session } from '@vigie/api';
import { v4 as uuid } from 'uuid';
import { saveCredentials, type Credentials } from '../platform/credentials';
import { serverAddress } from '../platform/server-address';

const connection = { baseUrl: serverAddress, newIdempotencyKey: uuid };

/** For the endpoints that need no account. */
export const publicApi: Client = createClient({ ...connection, accessToken: () => null });

interface Listeners {
  onRefreshed: (session: Session) => void;
  onExpired: () => void;
}

/** One account's tokens, and a client that can only ever speak as that account. */
export class Tokens {
  readonly api: Client;
  private refreshing: Promise<void> | null = null;
  private ended = false;

  constructor(
    private credentials: Credentials,
    private accessToken: string | null,
    private readonly listeners: Listeners,
  ) {
    this.api = createClient({
      ...connection,
      accessToken: () => this.current(),
      renewAccessToken: (refused) => this.renew(refused),
    });
  }

  async current(): Promise<string | null> {
    if (this.accessToken === null) await this.renew(null);
    return this.accessToken;
  }

  /** However many calls are refused at once, there is one refresh. */
  renew(refused: string | null): Promise<void> {
    if (refused !== this.accessToken) return Promise.resolve();
    return (this.refreshing ??= this.refresh().finally(() => (this.refreshing = null)));
  }

  replaceAccessToken(accessToken: string): void {
    this.accessToken = accessToken;
  }

  end(): void {
    this.ended = true;
    this.accessToken = null;
  }

  private async refresh(): Promise<void> {
    // Whatever happens here says nothing of the call that needed the token: that one can be retried.
    const noToken = new ApiError('unreachable');
    if (this.hasEnded()) throw noToken;
    const session = await publicApi.refreshSession(this.credentials).catch((error: unknown) => {
      const expired = error instanceof ApiError && error.code === 'session_expired';
      if (expired && !this.hasEnded()) this.listeners.onExpired();
      throw noToken;
    });
    if (this.hasEnded()) throw noToken;

    // Kept before it is ever used, since using it retires the one in the Keychain.
    const credentials = { ...this.credentials, refreshToken: session.refreshToken ?? undefined };
    await saveCredentials(credentials);
    this.credentials = credentials;
    this.accessToken = session.accessToken;
    this.listeners.onRefreshed(session);
  }

  private hasEnded(): boolean {
    return this.ended;
  }
}
