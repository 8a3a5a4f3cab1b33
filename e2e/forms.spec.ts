import { expect, test } from './support/fixtures';
import { describeCar, signUp } from './support/steps';

test('bad input gets its message beside the field, and outlasts a reload', async ({ buyer }) => {
  await buyer.taps('Book an inspection');
  await buyer.types({
    Year: '18',
    'Asking price': '9 200 HT',
    'Link to the advert': 'seen in the paper',
  });
  await buyer.taps('See specialists');
  await buyer.sees(
    'Choose a town from the suggestions.',
    /year in four digits/,
    /excludes VAT/,
    /no link here/,
  );
  await buyer.page.reload();
  await expect(buyer.field('Asking price')).toHaveValue('9 200 HT');
});

test('a place that nobody covers says so, and leads back to the form', async ({ buyer }) => {
  await describeCar(buyer, 'Rapa');
  await buyer.sees('No specialist covers this area yet — widen the search or try later.');
  await buyer.taps('Change location');
  await expect(buyer.field('Make')).toHaveValue('Opel');
});

test('someone signs out, is told of a wrong password, and signs in again', async ({ newTab }) => {
  const person = await newTab();
  await signUp(person, 'I inspect cars');
  await person.sees('No requests nearby.');
  await person.opensTab('Settings');
  await person.taps('Sign out', 'Sign in');
  await person.types({ Email: 'NORA@example.org', Password: 'not the right one' });
  await person.taps('Sign in');
  await person.sees('Wrong email or password.');
  await person.types({ Password: 'a long enough phrase' });
  await person.taps('Sign in');
  await person.opensTab('Settings');
  await person.picks('Français');
  await person.sees('Mes coordonnées');
});

test('paying needs a connection, while the booking can still be read', async ({
  buyer,
  context,
}) => {
  await buyer.sees('Peugeot 308');
  await context.setOffline(true);
  await buyer.taps('Peugeot 308', 'Confirm and pay');
  await buyer.sees('You are offline', '9,200 €', /You are offline. Try again/);
  await context.setOffline(false);
  await buyer.taps('Confirm and pay');
  await buyer.sees('Fee paid');
});
