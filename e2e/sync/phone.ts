import { randomUUID } from 'node:crypto';
import { createClient } from '@vigie/api';
import axios from 'axios';
import { onTestFinished } from 'vitest';
import { Fieldwork } from '../../apps/mobile/src/data/outbox/fieldwork';
import { JPEG } from '../../apps/server/test/pictures';

const realNetwork = axios.getAdapter('http');

/** What the network can do with a request. Each takes the function that really sends it. */
export const NETWORK = {
  works: (send) => send(),
  losesRequest: () => Promise.reject(new Error('no signal')),
  losesReply: (send) => send().then(NETWORK.losesRequest),
  doubles: (send) => Promise.all([send(), send()]).then(([first]) => first),
  asksToLogIn: async () => ({
    status: 200,
    data: '<html>Welcome to the Wi-Fi</html>',
    headers: {},
  }),
};

/** The app's real outbox, talking to the real server. Only the disk and the network are made up. */
export class Phone {
  disk = new Map();
  photos = new Map();
  requests = [];
  network = NETWORK.works;

  constructor(vigie, { specialist, one }) {
    Object.assign(this, { vigie, specialist, bookingId: one.bookingId });
    this.launch();
    onTestFinished(() => this.kill());
  }

  /** Whatever the app was doing, it writes and sends no more. Requests already out may still land. */
  kill() {
    this.run.killed = true;
    this.work.stop();
  }

  restart() {
    this.kill();
    this.launch();
  }

  launch() {
    const run = (this.run = {});
    const alive =
      (act) =>
      (...args) => {
        if (run.killed) throw new Error('killed');
        return act(...args);
      };
    const storage = {
      get: (key) => this.disk.get(key),
      set: alive((key, value) => this.disk.set(key, value)),
      remove: alive((key) => this.disk.delete(key)),
      keys: () => [...this.disk.keys()],
      onChangeElsewhere: () => () => undefined,
      exclusively: (_, work) => work(),
    };
    const files = {
      body: async (id) => this.photos.get(id) ?? null,
      remove: alive(async (id) => this.photos.delete(id)),
    };
    const api = createClient({
      baseUrl: this.vigie.url,
      accessToken: this.specialist.token,
      newIdempotencyKey: randomUUID,
      adapter: alive((config) => {
        const route = `${config.method} ${config.url.split('/')[5] ?? 'booking'}`;
        this.requests.push(route);
        return this.network(() => realNetwork(config), route);
      }),
    });
    this.work = new Fieldwork({ storage, files, api, onBooking: () => undefined });
    this.work.start();
  }

  start() {
    this.work.outbox.add({ kind: 'start', bookingId: this.bookingId });
  }

  answer(code, result, note = '') {
    this.work.answers.give(this.bookingId, { code, result, note, findings: [], reading: null });
  }

  photograph(code) {
    const id = randomUUID();
    this.photos.set(id, JPEG);
    this.work.pictures.add(this.bookingId, { id, code, kind: 'photo' });
    return id;
  }

  /** One attempt at all that is queued, after any that is under way. */
  async sync() {
    await this.work.outbox.flush();
    await this.work.outbox.flush();
  }

  get queue() {
    return this.work.outbox.entries();
  }
}
