import { checklistFor } from '@vigie/domain';
import { checklistWording } from '@vigie/i18n/checklist';
import sharp from 'sharp';

const SUMMARY = 'A sound car with a full history. Two tyres are due.';

export function labelsFor(language, car) {
  const wording = checklistWording(language, car);
  return checklistFor(1, car).map((point) => wording.checkpoint(point).label);
}

/** The sample inspection in progress, of which these last four points are left. */
export const YARIS_LEFT = labelsFor('en', { fuel: 'hybrid', gearbox: 'automatic' }).slice(-4);

export async function signUp(person, role = 'I am buying a car') {
  await person.taps('Create an account');
  await person.types({
    'First name': 'Nora',
    'Last name': 'Fictive',
    Email: 'nora@example.org',
    Password: 'a long enough phrase',
  });
  await person.taps('Create an account');
  await person.picks(role);
  await person.taps('Continue');
}

export async function describeCar(buyer, town = 'Le Havre') {
  await buyer.taps('Book an inspection');
  await buyer.types({ 'Where is the car?': town });
  await buyer.taps(new RegExp(`^${town} \\d`));
  await buyer.types({ Make: 'Opel', Model: 'Corsa', Year: '2018', 'Asking price': '10 000' });
  await buyer.picks('Petrol');
  await buyer.picks('Manual');
  await buyer.taps('See specialists');
}

/** From the list of specialists. The slot is on the third day offered, so over 24 hours away. */
export async function book(buyer, name = 'Karim B.') {
  await buyer.taps(name, /^Book$/);
  await buyer.page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(2).click();
  await buyer.page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio').first().click();
  await buyer.page.getByRole('checkbox').click();
  await buyer.taps('Send the request');
  await buyer.sees('Request sent');
}

export async function answerAll(specialist, labels, result = 'OK') {
  for (const label of labels) await specialist.answers(label, result);
}

export async function submitOpinion(specialist, opinion, replies = {}) {
  await specialist.taps(/^Submit$/);
  await specialist.picks(new RegExp(`^${opinion}`));
  await specialist.types({ 'Summary for the buyer': SUMMARY, ...replies });
  await specialist.taps('Submit the report');
}

export async function enterPrice(specialist, price) {
  await specialist.taps(/Enter the negotiated price|Change the price/);
  await specialist.types({ 'Negotiated price': price });
  await specialist.taps('Send the price');
}

export async function givePicture({ page }, button, name = 'photo.png', buffer = undefined) {
  const drawn = sharp({
    create: { width: 3000, height: 2000, channels: 3, background: '#52708f' },
  });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name,
    mimeType: 'image/png',
    buffer: buffer ?? (await drawn.png().toBuffer()),
  });
}
