import type { Session as Granted, User } from '@vigie/api';
import { makeAutoObservable, observableRef } from 'mobx';
import {
  clearCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
} from '../platform/credentials';
import type { Storage } from '../platform/storage-types';
import { Account, USER_KEY } from './account';
import { readJson } from './stored';

/** Sign-out is announced to the server, but a bad connection does not hold it up for longer. */
const GOODBYE_MS = 2000;

/** Who is signed in on this device, or in this tab. */
export class Session {
  account: Account | null = null;
  /** The server ended the last session, and the welcome screen says so. */
  expired = false;

  constructor(private readonly openStorage: (name: string) => Storage) {
    makeAutoObservable<this, 'openStorage'>(this, { account: observableRef, openStorage: false });
  }

  /** Needs no connection. */
  async restore(): Promise<void> {
    const credentials = await loadCredentials();
    if (!credentials) return;
    // The Keychain outlives an uninstall, and the storage does not: a new install starts signed out.
    const user = readJson(this.openStorage(credentials.userId), USER_KEY) as User | undefined;
    if (user) await this.open(user, credentials, null);
  }

  async signIn({ user, accessToken, refreshToken }: Granted): Promise<void> {
    const credentials = { userId: user.id, refreshToken: refreshToken ?? undefined };
    await saveCredentials(credentials);
    await this.open(user, credentials, accessToken);
  }

  async signOut(): Promise<void> {
    const goodbye = this.account?.api.signOut({}).catch(() => undefined);
    await Promise.race([goodbye, new Promise((resolve) => setTimeout(resolve, GOODBYE_MS))]);
    await this.end(false);
  }

  private async open(
    user: User,
    credentials: Credentials,
    accessToken: string | null,
  ): Promise<void> {
    // A switch between the trial's people leaves the other's data alone: another tab may be using it.
    this.account?.suspend();
    const storage = this.openStorage(user.id);
    const account = new Account({
      user,
      credentials,
      accessToken,
      storage,
      onExpired: () => void this.end(true),
    });
    await account.open();
    this.show(account, false);
  }

  private async end(expired: boolean): Promise<void> {
    this.account?.close();
    this.show(null, expired);
    await clearCredentials();
  }

  private show(account: Account | null, expired: boolean): void {
    this.account = account;
    this.expired = expired;
  }
}
