import { expect, test } from './support/fixtures';
import { answerAll, book, describeCar, submitOpinion, YARIS_LEFT } from './support/steps';

test('a buyer with a saved card books in at most 15 taps, those into fields included', async ({
  buyer,
}) => {
  const { page } = buyer;
  await buyer.sees('Peugeot 308');
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );
  const typeInto = async (label, text) => {
    await expect(buyer.field(label)).toBeFocused();
    await page.keyboard.type(text);
  };

  await buyer.taps('Book an inspection');
  await typeInto('Where is the car?', 'le hvare');
  await buyer.taps(/^Le Havre \d/);
  await typeInto('Make', 'citr');
  await buyer.picks('Citroën');
  await typeInto('Model', 'c4 cac');
  await buyer.picks('C4 Cactus');
  await typeInto('Year', '2017');
  await buyer.field('Asking price').click();
  await typeInto('Asking price', '8k5');
  await buyer.picks('Diesel');
  await buyer.picks('Manual');
  await buyer.taps('See specialists');
  await book(buyer);

  await buyer.sees('Citroën C4 Cactus', 'Asking price · 8,500 €');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);
});

test('the map shows the specialists by town, and leads to their profile', async ({ buyer }) => {
  await describeCar(buyer);
  await buyer.taps('Show the map');
  await expect(buyer.page.locator('.leaflet-overlay-pane path')).toBeVisible();
  await buyer.button('Harfleur').press('Enter');
  await buyer.taps('Karim B.');
  await buyer.sees('Fictional person');
});

test.describe('with a position just inside the border', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 48.58, longitude: 7.75 } });

  test('the pin can be moved, but not abroad', async ({ buyer }) => {
    await buyer.taps('Book an inspection', 'Use my location');
    await buyer.sees('Strasbourg');
    await buyer.taps('Place on the map');
    const map = buyer.page.getByRole('group', { name: 'Map' });
    await expect(map.getByRole('button', { name: 'The car' })).toBeVisible();

    await map.click({ position: { x: 320, y: 160 } });
    await buyer.sees('Service available in France only.');
    await expect(buyer.button('The car is here')).toBeHidden();
    await map.click({ position: { x: 60, y: 160 } });
    await buyer.taps('The car is here');
    await buyer.sees(/Bas-Rhin/);
    await expect(buyer.text('Strasbourg')).toBeHidden();
  });
});

test('a car in Réunion is booked from Paris in its own time, and says so', async ({ buyer }) => {
  await describeCar(buyer, 'Le Tampon');
  await buyer.taps(/of the saving/, /^Book$/);
  await buyer.sees('Time (local time in Le Tampon)');
});

test('the address follows the booking, and the two agree on another slot', async ({
  buyer,
  specialist,
}) => {
  await specialist.taps(/^Renault Zoé/);
  await buyer.taps('Renault Zoé', /^Rouen/, /Change$/);
  await buyer.types({ 'Where is the car?': '4 rue du Port, Beauvais' });
  await buyer.taps(/^Beauvais 4 rue du Port/, 'Save');
  await specialist.sees(/^4 rue du Port/, 'This address is outside Karim’s service radius.');

  await specialist.taps('Propose another slot');
  const day = specialist.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(6);
  const date = await day.textContent();
  await day.click();
  await specialist.page
    .getByRole('radiogroup', { name: 'Time' })
    .getByRole('radio')
    .first()
    .click();
  await specialist.taps('Propose this slot');
  await buyer.taps('Accept this slot');
  await specialist.sees('New slot accepted');
  await expect(buyer.button('Propose another slot')).toContainText(date);
});

test('the buyer’s question has to be answered in the report', async ({ buyer, specialist }) => {
  await specialist.taps(/^Toyota Yaris/, 'Resume the inspection');
  await specialist.sees('146/150');
  await answerAll(specialist, YARIS_LEFT);
  await submitOpinion(specialist, 'Favourable');
  await specialist.sees('This is needed.');
  await specialist.types({ 'A-t-elle servi de taxi ?': 'No sign of it.' });
  await specialist.taps('Submit the report');

  await buyer.taps('Toyota Yaris', 'Read the report');
  await buyer.sees('A-t-elle servi de taxi ?', 'No sign of it.');
});
