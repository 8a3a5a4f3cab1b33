import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { givePicture } from './support/steps';

async function downloaded(person, button) {
  const [file] = await Promise.all([
    person.page.waitForEvent('download', { timeout: 120_000 }),
    person.taps(button),
  ]);
  return readFile(await file.path(), 'utf8');
}

test('a 3-D Secure payment ends in an invoice, a review, and the specialist’s earnings', async ({
  buyer,
  specialist,
}) => {
  await buyer.opensTab('Settings');
  await buyer.taps('Payment card', 'Remove this card');
  await expect(buyer.text(/ending in 4242/)).toBeHidden();
  await buyer.goesHome();
  await buyer.taps('Peugeot 308', 'Confirm and pay', /^Payment card$/);
  await buyer.picks('3-D Secure');
  await buyer.taps(
    'Save this card',
    'Confirm and pay',
    'Approve with my bank',
    'Approve the payment',
  );
  expect(await downloaded(buyer, /^Invoice TEST/)).toMatch(/^%PDF/);

  await buyer.taps('Leave a review');
  await buyer.picks('4 stars');
  await buyer.types({ 'Comment (optional)': 'Thorough, if a little late.' });
  await buyer.taps('Publish my review');

  await specialist.opensTab('Earnings');
  await specialist.sees('225.00 €', '30.00 €');
  expect(await downloaded(specialist, 'Export for my accounts')).toMatch(
    /^\ufeffDate;Pièce;.*Peugeot 308;66,67;20,00;13,33;80,00\r\n$/s,
  );
  await specialist.taps(/^Peugeot 308.*Invoice/, /^Reply$/);
  await specialist.types({ 'Your reply': 'Sorry about the traffic.' });
  await specialist.taps('Publish the reply');
  await buyer.sees('Karim’s reply: Sorry about the traffic.');
});

test('a claim has its photo and checkpoint, a reply, and in time a decision', async ({
  buyer,
  specialist,
}) => {
  await buyer.taps('Renault Clio', 'Two-month guarantee', 'Claim guarantee');
  await buyer.types({
    'The fault, and how you found it': 'It slips uphill.',
    'Checkpoint concerned (optional)': 'clutch',
  });
  await buyer.taps('Clutch under load');
  await givePicture(buyer, buyer.button('Take a photo'));
  await expect(buyer.button('Picture 1 of 1')).toBeVisible();
  await buyer.taps('Send the claim');

  await specialist.taps(/^Renault Clio/, 'Two-month guarantee');
  await specialist.sees('It slips uphill.', 'Checkpoint contested: Clutch under load');
  await expect(specialist.button('Picture 1 of 1').locator('img')).toHaveCount(1);
  await specialist.taps('Reply to the claim');
  await specialist.types({ 'Your reply': 'It held on the day.' });
  await specialist.taps('Send the reply');
  await buyer.sees('Karim’s reply: It held on the day.', /A claim is already being looked at/);

  await buyer.goesHome();
  await buyer.taps('Nissan Qashqai');
  await buyer.sees(/^Credit note TEST/);
  await buyer.taps('Two-month guarantee');
  await buyer.sees('Accepted', '30.00 € refunded');
});

test('the buyer withdraws from the contract, and has a dated acknowledgement', async ({
  buyer,
}) => {
  await buyer.taps('Renault Zoé', 'Withdraw from the contract', 'Confirm my withdrawal');
  await buyer.sees(
    'Cancelled',
    /withdrawal was received on .+ at \d\d:\d\d/,
    'We have received your withdrawal.',
  );
});
