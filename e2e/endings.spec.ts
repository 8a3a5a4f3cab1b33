import { expect, test } from './support/fixtures';
import { book, describeCar, enterPrice } from './support/steps';

test('a request arrives without a reload, and a decline offers someone else for the same car', async ({
  buyer,
  specialist,
}) => {
  await specialist.taps('Decline', 'Decline the request');
  await expect(specialist.text('New request')).toBeHidden();
  await describeCar(buyer);
  await book(buyer);
  await specialist.sees('New request', 'Élise is asking you for an inspection.');
  await specialist.taps('Decline', 'Decline the request');

  await buyer.taps('Choose another specialist');
  await buyer.sees(/to see this Opel Corsa in Le Havre/);
  await buyer.taps('Back');
  await expect(buyer.field('Asking price')).toHaveValue('10,000');
});

test('the buyer cancels an accepted booking, which takes the seller’s details back', async ({
  buyer,
  specialist,
}) => {
  await specialist.taps(/^Renault Zoé/);
  await specialist.sees('M. Durand (fictif)');
  await buyer.taps('Renault Zoé', 'Cancel the booking');
  await buyer.sees('Cancel the booking?');
  await buyer.taps('Cancel the booking');
  await specialist.sees('Cancelled by the buyer');
  await expect(specialist.text('M. Durand (fictif)')).toBeHidden();
});

test('the buyer says that they are not buying, with a reason, and owes nothing', async ({
  buyer,
}) => {
  await buyer.taps('Peugeot 308', 'I am not buying', 'End without buying');
  await buyer.sees('This is needed.');
  await buyer.picks('The faults in the report');
  await buyer.taps('End without buying');
  await buyer.sees('No purchase', 'You are not buying this car. You owe nothing.');
});

test('a saving typed as the price is questioned on both sides, disputed and put right', async ({
  buyer,
  specialist,
}) => {
  await specialist.taps(/^Peugeot 308/);
  await enterPrice(specialist, '10 001');
  await specialist.sees('The negotiated price cannot be above the asking price.');
  await specialist.types({ 'Negotiated price': '800' });
  await specialist.taps('Send the price', 'Yes, the price is 800 €');

  await buyer.taps('Peugeot 308', 'Confirm and pay 920.00 €');
  await buyer.sees('Is that really the price?');
  await buyer.taps('Close', 'Dispute the price');
  await buyer.types({ 'What is wrong?': '800 € is the discount.' });
  await buyer.taps('Send to support');

  await specialist.sees('Price disputed');
  await enterPrice(specialist, '9200');
  await buyer.taps('Confirm and pay 80.00 €');
  await buyer.sees('Fee paid');
});

test('a declined card is replaced, and the fee is paid', async ({ buyer }) => {
  await buyer.taps('Skoda Fabia');
  await buyer.sees('Your card has insufficient funds.');
  await buyer.taps('Change card', 'Save this card', 'Pay 40.00 €');
  await buyer.sees('Fee paid', 'Closed');
});
