import { expect, test } from '../support/fixtures';

/** Pictures for the README and the manual, once the screen is still and no banner covers it. */
async function capture({ page }, name) {
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.waitForTimeout(1200);
  await expect(page.getByRole('alert')).toBeHidden();
  await page.screenshot({ path: `docs/images/${name}.png` });
}

test('the buyer’s screens', async ({ buyer }) => {
  await capture(buyer, 'home');
  await buyer.taps('Peugeot 308');
  await capture(buyer, 'price');
  await buyer.taps('Rapport d’inspection');
  await capture(buyer, 'report');
  await buyer.taps('Exporter en PDF');
  await buyer.front.getByRole('checkbox').click();
  const [pdf] = await Promise.all([
    buyer.page.waitForEvent('download'),
    buyer.taps('Partager le PDF'),
  ]);
  await pdf.saveAs('docs/sample-report.pdf');

  await buyer.goesHome();
  await buyer.taps('Fiat 500', 'Choisir un autre spécialiste');
  await capture(buyer, 'specialists');
});

test('the specialist’s screens', async ({ specialist }) => {
  await capture(specialist, 'jobs');
  await specialist.page.emulateMedia({ colorScheme: 'dark' });
  await specialist.taps(/^Toyota Yaris/, 'Reprendre l’inspection');
  await specialist.sees('146/150');
  await specialist.taps(/^Pneus/);
  await capture(specialist, 'checklist');
});
