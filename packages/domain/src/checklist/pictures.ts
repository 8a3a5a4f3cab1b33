import { LIMITS } from '../limits';

export const PICTURE_KINDS = ['photo', 'scan'] as const;
export type PictureKind = (typeof PICTURE_KINDS)[number];

export interface Pictured {
  code: string;
  kind: PictureKind;
}

const ABOUT_THE_CAR_ITSELF = [
  'admin.vin',
  'admin.plates',
  'admin.odometer',
  'admin.specification',
  'admin.keys',
];

/** Whether a checkpoint is about a document, which will bear the seller's name and address. */
export function isAboutPapers(code: string): boolean {
  return code.startsWith('admin.') && !ABOUT_THE_CAR_ITSELF.includes(code);
}

/** A photo of a document gives away as much as a scan of it. */
export function showsPapers({ code, kind }: Pictured): boolean {
  return kind === 'scan' || isAboutPapers(code);
}

export type PictureLimit = 'too_many_scans' | 'too_many_photos' | 'too_many_photos_here';

/** How many more pictures like this one an inspection can take, and the limit that says so. */
export function roomFor(
  next: Pictured,
  taken: readonly Pictured[],
): { room: number; limit: PictureLimit } {
  const alike = taken.filter(({ kind }) => kind === next.kind);
  if (next.kind === 'scan')
    return { room: LIMITS.scannedPages - alike.length, limit: 'too_many_scans' };

  const here = LIMITS.photosPerCheckpoint - alike.filter(({ code }) => code === next.code).length;
  const overall = LIMITS.photosPerReport - alike.length;
  return here <= overall
    ? { room: here, limit: 'too_many_photos_here' }
    : { room: overall, limit: 'too_many_photos' };
}
