import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Pictured } from '@vigie/domain';
import sharp from 'sharp';
import type { Caller } from '../infra/access-tokens';
import type { Context } from '../infra/context';
import { uploadPicture } from '../modules/inspections';

const repeated = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const TYRE = `<rect width="800" height="600" fill="#b9b6ad"/><rect x="130" width="540" height="600" rx="40" fill="#2b2d31"/>
  ${repeated(4, (i) => `<rect x="${225 + i * 110}" width="${6 + i * 6}" height="600" fill="#15161a"/>`)}
  ${repeated(12, (i) => `<path d="M360 ${i * 54}l290 34" stroke="#1a1b1f" stroke-width="6"/>`)}
  <ellipse cx="235" cy="300" rx="88" ry="170" fill="none" stroke="#f3b750" stroke-width="9"/>`;

const DOOR = `<rect width="800" height="600" fill="#52708f"/><path d="M0 0h800v130H0z" fill="#c9d8e6"/>
  <path d="M0 134h800M90 134v466" stroke="#22303f" stroke-width="7"/>
  <rect x="540" y="200" width="170" height="34" rx="17" fill="#2f4358"/>
  <path d="M270 390q90-26 210-14" fill="none" stroke="#eef2f6" stroke-width="4"/>
  <ellipse cx="375" cy="378" rx="160" ry="70" fill="none" stroke="#f3b750" stroke-width="9"/>`;

const PAPER = `<rect width="800" height="600" fill="#f6efdc"/><rect x="40" y="40" width="720" height="70" fill="#e6c98a"/>
  ${repeated(9, (i) => `<rect x="40" y="${150 + i * 46}" width="${260 + ((i * 137) % 440)}" height="16" fill="#b8b09a"/>`)}`;

/** Drawings, since the cars are fictional. */
const PICTURES: readonly (Pictured & { drawing: string })[] = [
  { code: 'tyres.tread_front_left', kind: 'photo', drawing: TYRE },
  { code: 'body.door_rear_right', kind: 'photo', drawing: DOOR },
  { code: 'admin.registration', kind: 'scan', drawing: PAPER },
];

export async function addSamplePictures(
  ctx: Context,
  specialist: Caller,
  bookingId: string,
): Promise<string[]> {
  const ids: string[] = [];
  for (const { drawing, ...placed } of PICTURES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${drawing}</svg>`;
    const file = Readable.from([await sharp(Buffer.from(svg)).jpeg().toBuffer()]);
    const { stored } = await uploadPicture(
      ctx,
      specialist,
      { ...placed, bookingId, pictureId: randomUUID() },
      { file },
    );
    ids.push(stored);
  }
  return ids;
}
