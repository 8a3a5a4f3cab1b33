import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import {
  answerAll,
  enterPrice,
  givePicture,
  labelsFor,
  submitOpinion,
  YARIS_LEFT,
} from './support/steps';

const ZOE = labelsFor('en', { fuel: 'electric', gearbox: 'automatic' });

test('a whole inspection with photos is done offline, across a reload, and syncs by itself', async ({
  specialist,
  context,
  newDevice,
}) => {
  const { page } = specialist;
  const pictures = (label) => specialist.point(label).getByRole('button', { name: /^Picture/ });
  await specialist.sees('Ready offline');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
  await specialist.taps(/^Renault Zoé/, 'Start the inspection');

  await test.step('papers, a defect with a photo, a reading and a note', async () => {
    await givePicture(
      specialist,
      specialist.point(ZOE[0]).getByRole('button', { name: 'Scan the document' }),
    );
    await expect(pictures(ZOE[0])).toHaveCount(1);
    await answerAll(specialist, ZOE.slice(0, 40));

    const tyre = specialist.point(ZOE[40]);
    await tyre.getByRole('button', { name: 'Enter the reading' }).click();
    await specialist.types({ Reading: '1,4' });
    await specialist.taps('Save');
    await expect(tyre.getByRole('radio', { name: 'Defect' })).toBeChecked();

    const camera = tyre.getByRole('button', { name: 'Take a photo' });
    await givePicture(specialist, camera, 'IMG_0001.HEIC', Buffer.from('\0\0\0\x18ftypheic'));
    await specialist.sees(/in the HEIC format/);
    for (const count of [1, 2]) {
      await givePicture(specialist, camera);
      await expect(pictures(ZOE[40])).toHaveCount(count);
    }
    await pictures(ZOE[40]).last().click();
    await specialist.taps('Remove');

    await tyre.getByRole('button', { name: 'Note and photos' }).click();
    await specialist.types({ Note: 'Cords showing.' });
    await specialist.taps('Close', 'Next point');
    await answerAll(specialist, ZOE.slice(41, 87));
  });

  await test.step('a reload with no network comes back to the same place', async () => {
    await page.reload();
    await specialist.sees('87/150', 'Offline · 87 answers kept on this phone · 2 photos pending');
    await expect(specialist.point(ZOE[87])).toBeInViewport();
    await specialist.taps(/^Tyres/);
    await expect(specialist.point(ZOE[40])).toContainText('Cords showing.');
    await expect(specialist.point(ZOE[41])).not.toContainText('Cords showing.');
    await expect(pictures(ZOE[40]).locator('img')).toHaveCount(1);
  });

  await specialist.taps('Next point');
  await answerAll(specialist, ZOE.slice(87));
  await submitOpinion(specialist, 'Favourable');
  await enterPrice(specialist, '9000');
  await specialist.sees('Pending');

  const buyer = await (await newDevice()).becomes('Élise M.');
  await buyer.taps('Renault Zoé');
  await buyer.sees('Accepted');
  await context.setOffline(false);

  await test.step('the buyer gets the report, its pictures and its PDF', async () => {
    await buyer.sees(/has negotiated 490/);
    await buyer.taps('Inspection report');
    await buyer.sees('Defect · 1.4 mm · Cords showing.', 'Scanned papers');
    await buyer.taps('Picture 1 of 1: Front left tread', 'Zoom in', 'Previous');
    await buyer.sees('Picture 1 of 2: Registration certificate');
    await expect(buyer.front.locator('img').first()).toHaveJSProperty('naturalWidth', 2048);

    await buyer.taps('Close', 'Export as a PDF');
    const [download] = await Promise.all([
      buyer.page.waitForEvent('download', { timeout: 120_000 }),
      buyer.taps('Share the PDF'),
    ]);
    expect((await readFile(await download.path(), 'latin1')).match(/^%PDF|\/DCTDecode/g)).toEqual([
      '%PDF',
      '/DCTDecode',
    ]);
  });
});

test('two tabs of one specialist share their answers, and each is sent once', async ({
  specialist,
  newTab,
  context,
}) => {
  await specialist.taps(/^Toyota Yaris/, 'Resume the inspection');
  await specialist.sees('146/150');
  const other = await newTab();
  await other.taps(/^Toyota Yaris/, 'Resume the inspection');
  await other.sees('146/150');

  await context.setOffline(true);
  await answerAll(specialist, YARIS_LEFT.slice(0, 1));
  await other.sees('147/150', 'Offline · 1 answer kept on this phone');

  const saves = [];
  context.on(
    'response',
    (response) => response.request().method() === 'PUT' && saves.push(response.status()),
  );
  await context.setOffline(false);
  await Promise.all([specialist.sees('Everything is saved'), other.sees('Everything is saved')]);
  expect(saves).toEqual([200]);
});
