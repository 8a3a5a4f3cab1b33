import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { contract, InputOf } from '@vigie/api';
import { showsPapers } from '@vigie/domain';
import type { Caller } from '../../infra/access-tokens';
import type { Context, Job } from '../../infra/context';
import { typeset } from '../../infra/pdf/typeset';
import { refusal } from '../../infra/refusal';
import { withScratchFolder } from '../../infra/scratch-folder';
import { getBooking } from '../bookings';
import { linkTo, printCopy } from '../files';
import { readPictures, type StoredPicture } from '../inspections';
import { readReport } from './get-report';
import { reportPages } from './report-pages';

type Edition = InputOf<typeof contract.getReportPdf>;

const TEMPLATE = new URL('report.typ', import.meta.url);
/** Shared between the pictures, so that the fullest report still fits in an email of 25 MB. */
const BUDGET_BYTES = { photo: 14_000_000, scan: 7_000_000 };

/** A report never changes, so each edition is made once, by a job. */
export async function getReportPdf(
  ctx: Context,
  caller: Caller,
  edition: Edition,
): Promise<{ url: string | null }> {
  const booking = await getBooking(ctx, caller, edition);
  if (!booking.reportDeliveredAt) throw refusal('too_early');

  const { fileKey } = await ctx.transaction(async (tx) => {
    const added = await tx.db
      .insertInto('reportPdfs')
      .values(edition)
      .onConflict((conflict) => conflict.doNothing())
      .returning('bookingId')
      .executeTakeFirst();
    if (added) await tx.enqueue(makeReportPdf, { edition, buyerId: booking.buyer.id });
    return tx.db
      .selectFrom('reportPdfs')
      .select('fileKey')
      .where((eb) => eb.and(edition))
      .executeTakeFirstOrThrow();
  });
  return { url: fileKey && linkTo(ctx, fileKey, `Vigie-${booking.reference}.pdf`) };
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

    const fileKey = `${randomUUID()}.pdf`;
    await withScratchFolder(async (folder) => {
      await writePictures(ctx, folder, pictures);
      await ctx.files.put(fileKey, await typeset(folder, TEMPLATE, pages));
    });
    const recorded = await ctx.db
      .updateTable('reportPdfs')
      .set({ fileKey })
      .where((eb) => eb.and({ ...edition, fileKey: null }))
      .returning('fileKey')
      .executeTakeFirst();
    if (!recorded) await ctx.files.remove(fileKey);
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
