import { expect, test } from './support/fixtures';
import { describeCar, givePicture, signUp } from './support/steps';

test('a mechanic applies step by step, across a reload, and buyers see them once approved', async ({
  newDevice,
  buyer,
}) => {
  const nora = await newDevice();
  const tick = (name) => nora.front.getByRole('checkbox', { name }).first().click();
  await signUp(nora, 'I inspect cars');
  await nora.taps('Fill in my application');

  await givePicture(nora, nora.button('Choose a photo'));
  await nora.sees('Remove the photo');
  await nora.types({ Phone: '06 39 98 00 05' });
  await nora.taps('Continue');

  await nora.types({
    SIRET: '000 000 018',
    'Business address': '3 rue Haute',
    Postcode: '48000',
    Town: 'Mende',
  });
  await nora.taps('Continue');
  await nora.sees(/This is a SIREN/);
  await nora.page.reload();
  await expect(nora.field('Town')).toHaveValue('Mende');
  await nora.types({ SIRET: '000 000 018 00002' });
  await tick('I charge VAT');
  await nora.sees('VAT number: FR66000000018');
  await nora.taps('Continue');

  await nora.types({
    'Years in the trade': '12 ans',
    'About you': 'Twelve years in a village garage.',
  });
  await tick('Diesel');
  await nora.taps('Continue');
  await nora.types({ 'Town that you set out from': 'chanac', Commission: '7,5' });
  await nora.taps(/^Chanac 48/, 'Continue');
  await nora.page
    .getByRole('group', { name: 'Saturday' })
    .getByRole('checkbox', { name: '10:00' })
    .click();
  await nora.taps('Continue');

  await nora.sees('Step 6 of 7');
  await nora.taps('Continue');
  await nora.sees('Add at least one proof.');
  await givePicture(nora, nora.button('Scan the document'));
  await expect(nora.button('Picture 1 of 1')).toBeVisible();
  await nora.taps('Continue', 'Send my application');
  await nora.sees('Tick this box to continue.');
  await tick('I accept this mandate');
  await nora.taps('Send my application');
  await nora.sees('Your application is being reviewed');

  await describeCar(buyer, 'Chanac');
  await buyer.sees(/to see this Opel Corsa/);
  await expect(buyer.text('Nora F.')).toBeHidden();
  await nora.taps('Demo: approve my application');
  await expect(nora.text('Your application is being reviewed')).toBeHidden();
  await buyer.page.reload();
  await expect(buyer.button('Nora F.')).toContainText(/New · 12 years.*7\.5%.*10:00/);
  await expect(buyer.button('Nora F.').locator('img')).toHaveCount(1);
});

test('a day off and a pause in the agenda reach the buyer', async ({ buyer, specialist }) => {
  await describeCar(buyer);
  await buyer.taps('Karim B.', /^Book$/);
  const days = buyer.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio');
  const day = await days.nth(4).textContent();

  await specialist.opensTab('Agenda');
  await specialist.taps(day);
  await specialist.front.getByRole('checkbox', { name: 'I am not working' }).click();
  await specialist.taps('Save');
  await specialist.sees('Day off');
  await buyer.page.reload();
  await expect(days.first()).toBeVisible();
  await expect(days.filter({ hasText: day })).toHaveCount(0);

  const taking = specialist.front.getByRole('checkbox', { name: 'I am taking requests' });
  await taking.click();
  await expect(taking).not.toBeChecked();
  await buyer.page.reload();
  await buyer.sees(/no longer available/);
});
