import { randomUUID } from 'node:crypto';
import type { Context, Transaction } from '../../infra/context';
import { typeset } from '../../infra/pdf/typeset';
import { withScratchFolder } from '../../infra/scratch-folder';
import { linkTo } from './links';

interface Pdf {
  bookingId: string;
  /** Tells it from the booking's other PDFs. What it shows never changes, so it is made once. */
  edition: string;
}

/** The link, or null while it is being made. The first time, `order` enqueues the job that makes it. */
export async function requestPdf(
  ctx: Context,
  pdf: Pdf,
  name: string,
  order: (tx: Transaction) => Promise<void>,
): Promise<{ url: string | null }> {
  const { fileKey } = await ctx.transaction(async (tx) => {
    const added = await tx.db
      .insertInto('pdfs')
      .values(pdf)
      .onConflict((conflict) => conflict.doNothing())
      .returning('edition')
      .executeTakeFirst();
    if (added) await order(tx);
    return tx.db
      .selectFrom('pdfs')
      .select('fileKey')
      .where((eb) => eb.and(pdf))
      .executeTakeFirstOrThrow();
  });
  return { url: fileKey && linkTo(ctx, fileKey, name) };
}

export async function makePdf(
  ctx: Context,
  pdf: Pdf,
  template: URL,
  data: object,
  addPictures?: (folder: string) => Promise<void>,
): Promise<void> {
  const fileKey = `${randomUUID()}.pdf`;
  await withScratchFolder(async (folder) => {
    await addPictures?.(folder);
    await ctx.files.put(fileKey, await typeset(folder, template, data));
  });
  const recorded = await ctx.db
    .updateTable('pdfs')
    .set({ fileKey })
    .where((eb) => eb.and({ ...pdf, fileKey: null }))
    .returning('fileKey')
    .executeTakeFirst();
  if (!recorded) await ctx.files.remove(fileKey);
}
