import { expect, test } from '../support/fixtures';
import { book, describeCar, signUp } from '../support/steps';

async function setOffer(specialist, values) {
  await specialist.opensTab('Settings');
  await specialist.taps('Commission and radius');
  await specialist.types(values);
  await specialist.taps('Save');
  await expect(specialist.page.getByRole('tablist')).toBeVisible();
}

test('check 1: a fresh buyer sees the empty state and the button to book', async ({ newTab }) => {
  const buyer = await newTab();
  await signUp(buyer);
  await buyer.sees('No inspection yet');
  await expect(buyer.button('Book an inspection')).toBeVisible();
});

test('check 2: an address in Brussels is refused, and the buyer cannot continue', async ({
  buyer,
}) => {
  await buyer.taps('Book an inspection');
  await buyer.types({
    'Where is the car?': 'Rue Neuve 20, 1000 Brussels',
    Make: 'Opel',
    Model: 'Corsa',
    Year: '2018',
    'Asking price': '9000',
  });
  await buyer.picks('Electric');
  await buyer.taps('See specialists');
  await buyer.sees('Service available in France only.', 'A field above needs your attention.');
  await expect(buyer.page).toHaveURL(/\/request$/);
});

test('check 3: a car 25 km away is out of a 20 km radius, and inside one of 30 km', async ({
  buyer,
  specialist,
}) => {
  await setOffer(specialist, { 'Service radius': '20' });
  await describeCar(buyer, 'Villers-sur-Mer');
  await buyer.sees(/to see this Opel Corsa/);
  await expect(buyer.text('Karim B.')).toBeHidden();

  await setOffer(specialist, { 'Service radius': '30' });
  await buyer.page.reload();
  await expect(buyer.button('Karim B.')).toContainText('25 km');
});

test('check 10: a request unanswered for 24 hours is declined, and the buyer is told', async ({
  buyer,
  specialist,
}) => {
  await describeCar(buyer);
  await book(buyer);
  await specialist.opensDemo();
  await specialist.taps('Move on 24 hours');

  await buyer.sees('Declined', 'Karim did not answer in time. Ask someone else.');
  await expect(buyer.page.getByRole('alert')).toContainText('The request went unanswered');
  await buyer.goesHome();
  await buyer.opensTab('Activity');
  await expect(buyer.button('Opel Corsa')).toContainText(
    'The request went unanswered, so it is declined.',
  );
});

test('check 12: a booking keeps its rate when the specialist changes theirs', async ({
  buyer,
  specialist,
}) => {
  await describeCar(buyer);
  await book(buyer);
  await setOffer(specialist, { Commission: '15' });
  await specialist.sees(/^15% ·/);

  await buyer.page.reload();
  await buyer.sees('Fee: 10% of the saving');
  await buyer.goesHome();
  await buyer.taps('Peugeot 308', 'Confirm and pay 80.00 €');
  await buyer.sees('Fee (10%)', 'Fee paid');
});
