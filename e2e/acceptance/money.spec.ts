import { expect, test } from '../support/fixtures';
import { enterPrice } from '../support/steps';

test('check 4: 10,000 € negotiated to 9,200 € at 10 % shows a fee of 80.00 €', async ({
  buyer,
  specialist,
}) => {
  await buyer.taps('Peugeot 308');
  await specialist.taps(/^Peugeot 308/);
  await enterPrice(specialist, '9500');
  await buyer.sees('50.00 €');
  await enterPrice(specialist, '9,200');
  await buyer.sees('10,000 €', '9,200 €', 'Fee (10%)', '80.00 €');
});

test('check 5: with no saving the fee is 0, nothing is charged and the booking closes', async ({
  buyer,
  specialist,
}) => {
  // A card that is declined: were a charge attempted, the booking could not close.
  await buyer.opensTab('Settings');
  await buyer.taps('Payment card');
  await buyer.picks('Card that is declined');
  await buyer.taps('Save this card');
  await buyer.opensTab('Inspections');

  await specialist.taps(/^Volkswagen Golf/);
  await enterPrice(specialist, '13 500');
  await buyer.taps('Volkswagen Golf');
  await buyer.sees('0.00 €');
  await buyer.taps('Confirm, with no fee');
  await buyer.sees('Closed', 'Closed with no fee');
  await expect(buyer.text(/Invoice|Fee paid/)).toBeHidden();
});
