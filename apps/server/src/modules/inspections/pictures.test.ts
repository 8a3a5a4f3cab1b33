import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import sharp from 'sharp';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { useServer } from '../../../test/harness';
import { download, drawn, JPEG, upload } from '../../../test/pictures';
import { allOk, bookingAt, outcomes, SUMMARY } from '../../../test/story';

const vigie = useServer();
afterEach(() => vi.restoreAllMocks());

const listed = async ({ specialist, one }) => (await specialist.listPictures(one)).pictures;
const storedFiles = async () =>
  (await readdir(vigie.folder, { recursive: true })).filter((name) => name.endsWith('.jpg'));
const submit = ({ specialist, one }, pictureIds) =>
  specialist.submitReport({
    ...one,
    opinion: 'favourable',
    summary: SUMMARY,
    answers: allOk(),
    pictureIds,
  });

describe('a picture', () => {
  it('is turned upright, loses its location, and gets a thumbnail', async () => {
    const story = await bookingAt(vigie, 'started');
    const sideways = drawn(4000, 3000)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
    await upload(story, await sideways.jpeg().toBuffer());

    const [{ url, thumbnailUrl }] = await listed(story);
    const read = async (link) => sharp((await download(vigie, link)).bytes).metadata();
    expect(await read(url)).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
    expect(await read(url)).not.toHaveProperty('exif');
    expect(await read(thumbnailUrl)).toMatchObject({ width: 240, height: 320 });
  });

  it.each([
    ['nothing', () => Buffer.alloc(0), 'not_a_picture'],
    [
      'a drawing in SVG',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      'not_a_picture',
    ],
    [
      'half a JPEG',
      async () => (await drawn(900, 900).jpeg().toBuffer()).subarray(0, 2000),
      'not_a_picture',
    ],
    ['a HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'heic_picture'],
    ['51 megapixels', () => drawn(8500, 6000).png().toBuffer(), 'too_many_pixels'],
    ['16 MB', () => Buffer.concat([JPEG, Buffer.alloc(16 << 20)]), 'file_too_large'],
  ])('is refused, with the cause, when it is %s', async (_, make, code) => {
    const story = await bookingAt(vigie, 'started');
    await expect(upload(story, await make())).rejects.toMatchObject({ code, isFinal: true });
    expect(await listed(story)).toEqual([]);
  });

  it('is stored once however often it is sent, and never comes back once removed', async () => {
    const story = await bookingAt(vigie, 'started');
    const before = await storedFiles();
    const same = { pictureId: randomUUID() };
    const [picture] = await Promise.all([1, 2, 3].map(() => upload(story, JPEG, same)));
    expect(await listed(story)).toHaveLength(1);

    await story.specialist.removePicture(picture);
    await upload(story, JPEG, same);
    expect([await listed(story), await storedFiles()]).toEqual([[], before]);
  });

  it('is one of at most 6 on a checkpoint, or of 20 scanned pages, even sent at once', async () => {
    const story = await bookingAt(vigie, 'started');
    const refusals = async (count, placed) =>
      (await outcomes(Array.from({ length: count }, () => upload(story, JPEG, placed)))).filter(
        (code) => code !== 'done',
      );
    expect(await refusals(7, {})).toEqual(['too_many_photos_here']);
    expect(await refusals(21, { kind: 'scan', code: 'admin.invoices' })).toEqual([
      'too_many_scans',
    ]);
  });

  it('is not acknowledged when the disk is full, and can be sent again', async () => {
    const story = await bookingAt(vigie, 'started');
    vi.spyOn(vigie.ctx.files, 'put').mockRejectedValueOnce(
      Object.assign(new Error('full'), { code: 'ENOSPC' }),
    );
    const same = { pictureId: randomUUID() };
    await expect(upload(story, JPEG, same)).rejects.toMatchObject({
      code: 'storage_full',
      isFinal: false,
    });
    expect(await listed(story)).toEqual([]);
    await upload(story, JPEG, same);
    expect(await listed(story)).toHaveLength(1);
  });

  it('whose upload is cut is not stored, and the report waits for it', async () => {
    const story = await bookingAt(vigie, 'started');
    const pictureId = randomUUID();
    const cut = request(
      `${vigie.url}/api/v1/bookings/${story.one.bookingId}/pictures/${pictureId}?code=body.bonnet&kind=photo`,
      {
        method: 'PUT',
        headers: {
          authorization: `Bearer ${await story.specialist.token()}`,
          'content-length': JPEG.length + 1,
        },
      },
    );
    await new Promise((resolve) => cut.on('error', resolve).write(JPEG, () => cut.destroy()));

    await expect(submit(story, [pictureId])).rejects.toThrow('pictures_missing');
    await upload(story, JPEG, { pictureId });
    expect((await submit(story, [pictureId])).status).toBe('negotiating');
  });

  it('reaches the buyer with the report, after which none is added or removed', async () => {
    const story = await bookingAt(vigie, 'started');
    const picture = await upload(story);
    await submit(story, [picture.pictureId]);
    expect((await story.buyer.getReport(story.one)).pictures).toMatchObject([
      { id: picture.pictureId, code: 'body.bonnet' },
    ]);
    expect(await outcomes([upload(story), story.specialist.removePicture(picture)])).toEqual([
      'move_not_allowed',
      'move_not_allowed',
    ]);
  });

  it('is served only through a link that we signed, and that has not run out', async () => {
    const story = await bookingAt(vigie, 'started');
    await upload(story);
    const [{ url }] = await listed(story);
    const status = async (link) => (await download(vigie, link)).response.status;
    expect([await status(url), await status(url.replace('.jpg', '-small.jpg'))]).toEqual([
      200, 403,
    ]);
    await vigie.wait(2);
    expect(await status(url)).toBe(403);
  });
});
