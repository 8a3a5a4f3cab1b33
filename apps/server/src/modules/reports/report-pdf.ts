import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { contract, InputOf } from '@vigie/api';
import { showsPapers } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Job } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { getBooking } from '../bookings';
import { makePdf, printCopy, requestPdf } from '../files';
import { readPictures, type StoredPicture } from '../inspections';
import { readReport } from './get-report';
import { reportPages } from './report-pages';

type Edition = InputOf<typeof contract.getReportPdf>;

const TEMPLATE = new URL('report.typ', import.meta.url);
/** Shared between the pictures, so that the fullest report still fits in an email of 25 MB. */
const BUDGET_BYTES = { photo: 14_000_000, scan: 7_000_000 };

export async function getReportPdf(
  ctx: Context,
  caller: Caller,
  edition: Edition,
): Promise<{ url: string | null }> {
  const booking = await getBooking(ctx, caller, edition);
  if (!booking.reportDeliveredAt) throw refusal('too_early');

  return requestPdf(ctx, pdfOf(edition), `Vigie-${booking.reference}.pdf`, (tx) =>
    tx.enqueue(makeReportPdf, { edition, buyerId: booking.buyer.id }),
  );
}

function pdfOf({ bookingId, language, withPapers }: Edition): {
  bookingId: string;
  edition: string;
} {
  return { bookingId, edition: `report ${language}${withPapers ? ' with papers' : ''}` };
}

export const makeReportPdf: Job<{ edition: Edition; buyerId: string }> = {
  name: 'make-report-pdf',
  run: async (ctx, { edition, buyerId }) => {
    const booking = await getBooking(ctx, { id: buyerId, role: 'buyer' }, edition);
    const report = await readReport(ctx, booking);
    const all = await readPictures(ctx, booking.id);
    const pictures = all.filter((picture) => edition.withPapers || !showsPapers(picture));
    const pages = reportPages(edition.language, booking, report, {
      pictures,
      papersLeftOut: pictures.length < all.length,
    });

    await makePdf(ctx, pdfOf(edition), TEMPLATE, pages, (folder) =>
      writePictures(ctx, folder, pictures),
    );
  },
};

async function writePictures(
  ctx: Context,
  folder: string,
  pictures: readonly StoredPicture[],
): Promise<void> {
  const copy = async ({ id, kind, fileKey }: StoredPicture): Promise<void> => {
    const alike = pictures.filter((other) => other.kind === kind).length;
    const side = kind === 'scan' ? 1800 : alike > 60 ? 560 : 1100;
    await writeFile(
      join(folder, `${id}.jpg`),
      await printCopy(ctx, fileKey, { side, bytes: BUDGET_BYTES[kind] / alike }),
    );
  };
  // Two at a time leaves threads free for the uploads of others.
  for (let at = 0; at < pictures.length; at += 2)
    await Promise.all(pictures.slice(at, at + 2).map(copy));
}
