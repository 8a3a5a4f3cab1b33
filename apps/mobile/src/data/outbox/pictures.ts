import { ApiError, type Client, type ErrorCode } from '@vigie/api';
import type { Pictured } from '@vigie/domain';
import { observable, runInAction } from 'mobx';
import type { PictureFiles } from '../../platform/picture-types';
import type { Storage } from '../../platform/storage-types';
import { StoredMap } from '../stored-map';
import type { Entry } from './entries';
import type { Outbox, Verdicts } from './outbox';

export interface JobPicture extends Pictured {
  id: string;
  /** On the server, for a device that has no copy of its own. */
  url?: string;
  pending?: boolean;
  refused?: ErrorCode;
}

/** The pictures on this device: those that the server has, and those on their way. */
export class Pictures {
  readonly confirmed: StoredMap<JobPicture & { position: number }>;
  private readonly progress = observable.map<string, number>();

  constructor(
    storage: Storage,
    private readonly api: Client,
    private readonly outbox: Outbox,
    readonly files: PictureFiles,
  ) {
    this.confirmed = new StoredMap(storage, 'picture/');
  }

  /** Oldest first. */
  of(bookingId: string): JobPicture[] {
    const queued = this.outbox.entries(bookingId).filter((entry) => entry.kind === 'picture');
    const arrived = this.confirmed
      .values(bookingId)
      .filter(({ id }) => !this.outbox.find(bookingId, 'picture', id))
      .sort((a, b) => a.position - b.position);
    const leaving = queued.flatMap(({ picture, removed, refused }) =>
      removed ? [] : { ...picture, pending: !refused, refused },
    );
    return [...arrived, ...leaving];
  }

  /** From 0 to 1, while it is being sent. */
  progressOf(id: string): number | undefined {
    return this.progress.get(id);
  }

  /** Its file must already be kept. */
  add(bookingId: string, picture: Pictured & { id: string }): void {
    this.outbox.add({ kind: 'picture', bookingId, picture, removed: false });
  }

  /** The server is told even of one that is still queued: an upload may have arrived unanswered. */
  remove(bookingId: string, { id, code, kind }: JobPicture): void {
    this.outbox.add({ kind: 'picture', bookingId, picture: { id, code, kind }, removed: true });
  }

  pull(bookingId: string): Promise<void> {
    return this.confirmed.refresh(bookingId, async () => {
      const { pictures } = await this.api.listPictures({ bookingId });
      return pictures.map(({ thumbnailUrl, ...picture }, position) => [
        `${bookingId}/${picture.id}`,
        { ...picture, position },
      ]);
    });
  }

  async deliver(entry: Entry<'picture'>): Promise<Verdicts> {
    const { bookingId, picture } = entry;
    const { id, ...placed } = picture;
    const input = { ...placed, bookingId, pictureId: id };

    if (entry.removed) {
      await this.api.removePicture(input);
      this.confirmed.delete(`${bookingId}/${id}`);
      await this.files.remove(id);
    } else {
      const file = await this.files.body(id);
      if (file === null) throw new ApiError('not_a_picture');
      const onProgress = (share: number): void =>
        void runInAction(() => this.progress.set(id, share));
      const { stored } = await this.api
        .uploadPicture(input, { file, onProgress })
        .finally(() => runInAction(() => this.progress.delete(id)));
      if (stored !== id) return new Map();
      const last = Math.max(
        -1,
        ...this.confirmed.values(bookingId).map(({ position }) => position),
      );
      this.confirmed.set(`${bookingId}/${id}`, { ...picture, position: last + 1 });
    }
    return new Map([[entry, 'acknowledged']]);
  }

  async forget(bookingId: string): Promise<void> {
    await Promise.all(this.confirmed.values(bookingId).map(({ id }) => this.files.remove(id)));
    this.confirmed.clear(bookingId);
  }
}
