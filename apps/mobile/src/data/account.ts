import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Client, ServerEvent, User } from '@vigie/api';
import type { Credentials } from '../platform/credentials';
import { pictureFiles } from '../platform/picture-files';
import type { Storage } from '../platform/storage-types';
import { bookingKeys, refetch, refetchBooking, showBooking } from './booking-cache';
import { Fieldwork } from './outbox/fieldwork';
import { createQueryClient, keepOnDevice, keptOffline, QUERIES_KEY } from './query-client';
import { Realtime } from './realtime';
import { RequestDraft } from './request-draft';
import { Stored } from './stored';
import { Tokens } from './tokens';

export const USER_KEY = 'user';

interface Opening {
  user: User;
  credentials: Credentials;
  accessToken: string | null;
  storage: Storage;
  onExpired: () => void;
}

/** All that belongs to the person signed in. Nothing in it is shared with the next one. */
export class Account {
  readonly queryClient = createQueryClient();
  readonly storage: Storage;
  readonly api: Client;
  readonly fieldwork: Fieldwork;
  readonly requestDraft: RequestDraft;
  private readonly me: Stored<User>;
  private readonly tokens: Tokens;
  private readonly realtime: Realtime;
  private stops: (() => void)[] = [];

  constructor({ user, credentials, accessToken, storage, onExpired }: Opening) {
    this.storage = storage;
    this.me = new Stored(storage, USER_KEY, user);
    this.me.set(user);
    this.tokens = new Tokens(credentials, accessToken, {
      onRefreshed: (session) => this.me.set(session.user),
      onExpired,
    });
    this.api = this.tokens.api;
    this.realtime = new Realtime(this.tokens, (event) => this.onEvent(event));
    this.fieldwork = new Fieldwork({
      storage,
      api: this.api,
      files: pictureFiles,
      onBooking: (booking) => showBooking(this.queryClient, booking),
    });
    this.requestDraft = new RequestDraft(storage);
    this.queryClient.setQueryDefaults(bookingKeys.each, keptOffline);
  }

  get user(): User {
    return this.me.value;
  }

  update(user: User, accessToken?: string): void {
    if (accessToken) this.tokens.replaceAccessToken(accessToken);
    this.me.set(user);
  }

  async open(): Promise<void> {
    const resume = (isBack: boolean): void => {
      if (!isBack) return;
      this.realtime.connect();
      void this.fieldwork.outbox.flush();
    };
    this.stops = [
      await keepOnDevice(this.queryClient, this.storage),
      onlineManager.subscribe(resume),
      focusManager.subscribe(resume),
    ];
    this.fieldwork.start();
    this.realtime.connect();
  }

  suspend(): void {
    this.tokens.end();
    this.realtime.stop();
    this.fieldwork.stop();
    for (const stop of this.stops) stop();
  }

  /** What the server holds is forgotten. Drafts and the outbox stay, for this account alone. */
  close(): void {
    this.suspend();
    this.storage.remove(QUERIES_KEY);
    this.me.clear();
  }

  private onEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'ready':
        void this.fieldwork.outbox.flush();
        refetch(this.queryClient);
        return;
      case 'booking.changed':
        refetchBooking(this.queryClient, event.bookingId);
        return;
      case 'notification':
        refetch(this.queryClient, ['notifications']);
    }
  }
}
