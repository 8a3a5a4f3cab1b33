import { checklistFor } from '@vigie/domain';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { readPdf } from '../../../test/pdfs';
import { drawn, upload } from '../../../test/pictures';
import { allOk, bookingAt } from '../../../test/story';

const vigie = useServer();
const AWKWARD = '#panic() *gras* _x_ $a$ <b>=1+1</b> @ref 10 000,00 € 🚗';

async function deliver(story, changes = {}) {
  const [first, ...rest] = allOk();
  const answers = [
    { ...first, result: 'defect', findings: ['crossed_out'], note: AWKWARD },
    ...rest,
  ];
  await story.specialist.submitReport({
    ...story.one,
    opinion: 'unfavourable',
    summary: `Résumé : ${AWKWARD}`,
    answers,
    pictureIds: [],
    ...changes,
  });
}

const pdfOf = ({ buyer, one }, edition) =>
  readPdf(vigie, () => buyer.getReportPdf({ ...one, ...edition }));

describe('a report’s PDF', () => {
  it('is in the reader’s language, and prints what people typed as text', async () => {
    const story = await bookingAt(vigie, 'started');
    await expect(story.buyer.getReportPdf({ ...story.one, language: 'fr' })).rejects.toThrow(
      'too_early',
    );
    await deliver(story);

    const french = await pdfOf(story, { language: 'fr' });
    expect(french.response.headers.get('content-disposition')).toMatch(
      /^attachment; filename="Vigie-[\w-]+\.pdf"$/,
    );
    for (const words of [
      'Avis défavorable',
      'Déjà barrée',
      'Contrôle au retour',
      'ne remplace pas le contrôle technique',
      AWKWARD,
    ]) {
      expect(french.text).toContain(words);
    }
    expect((await pdfOf(story, { language: 'en' })).text).toContain('Already crossed out');
  });

  it('leaves out the papers, scanned or photographed, unless they are asked for', async () => {
    const story = await bookingAt(vigie, 'started');
    const jpeg = (width) => drawn(width).jpeg().toBuffer();
    await upload(story, await jpeg(60));
    await upload(story, await jpeg(70), { code: 'admin.registration', kind: 'scan' });
    await upload(story, await jpeg(80), { code: 'admin.seller_identity' });
    await deliver(story);

    const forSharing = await pdfOf(story, { language: 'en' });
    expect(forSharing.pictures).toBe(1);
    expect(forSharing.text).toContain('left out of this copy');
    expect(forSharing.text).not.toMatch(/Durand|Élise|Tilleuls/);
    expect((await pdfOf(story, { language: 'en', withPapers: true })).pictures).toBe(3);
  });

  it('holds 300 photos that compress badly in under 25 MB, and a report takes no more', async () => {
    const story = await bookingAt(vigie, 'started');
    const points = checklistFor(1, { fuel: 'petrol', gearbox: 'manual' });
    const noise = () =>
      drawn(560, 560)
        .composite([
          {
            input: {
              create: {
                width: 560,
                height: 560,
                channels: 3,
                noise: { type: 'gaussian', mean: 128, sigma: 70 },
              },
            },
          },
        ])
        .jpeg()
        .toBuffer();
    for (const { code } of points)
      await Promise.all([1, 2].map(async () => upload(story, await noise(), { code })));
    await expect(upload(story)).rejects.toThrow('too_many_photos');
    await deliver(story);

    const { bytes, pictures } = await pdfOf(story, { language: 'fr', withPapers: true });
    expect(pictures).toBe(300);
    expect(bytes.length).toBeLessThan(25_000_000);
  }, 300_000);
});
