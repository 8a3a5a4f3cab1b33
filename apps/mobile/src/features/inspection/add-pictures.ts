import { roomFor, type Checkpoint } from '@vigie/domain';
import type { JobPicture } from '../../data';
import { capture } from '../../platform/camera';
import type { PictureSource } from '../../platform/picture-types';
import type { Workbench } from './workbench';

/** Opens the camera, library or scanner, and queues what comes back. A retake replaces its picture. */
export async function addPictures(
  { inspection, cursor, write, report }: Workbench,
  point: Checkpoint,
  source: PictureSource,
  retaken?: JobPicture,
): Promise<void> {
  const { bookingId, fieldwork } = inspection;
  const placed = { code: point.code, kind: source === 'scanner' ? 'scan' : 'photo' } as const;
  const { room, limit } = roomFor(
    placed,
    inspection.pictures.filter(({ id }) => id !== retaken?.id),
  );
  if (room <= 0) {
    report(new Error(limit));
    return;
  }
  // iOS may end the app while the camera is open, and it must come back to this point.
  if (!write(() => cursor.stayOn(point.code))) return;

  try {
    const captured = await capture(source, retaken ? 1 : room);
    if (captured === 'denied') {
      cursor.edit({ point, field: 'denied' });
      return;
    }
    const kept = write(() => {
      if (retaken && captured.length > 0) fieldwork.pictures.remove(bookingId, retaken);
      for (const id of captured.slice(0, room))
        fieldwork.pictures.add(bookingId, { ...placed, id });
    });
    if (kept && captured.length > room) report(new Error(limit));
    await Promise.all(captured.slice(room).map(fieldwork.pictures.files.remove));
  } catch (error) {
    report(error as Error);
  }
}
