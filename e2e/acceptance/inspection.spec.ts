import { expect, test } from '../support/fixtures';
import { answerAll, submitOpinion, YARIS_LEFT } from '../support/steps';

test('check 6: at 149 of 150, submitting is blocked and the missing item is highlighted', async ({
  specialist,
}) => {
  await specialist.taps(/^Toyota Yaris/, 'Resume the inspection');
  await specialist.sees('146/150');
  await answerAll(specialist, YARIS_LEFT.slice(0, 3));
  await specialist.sees('149/150');
  await specialist.taps(/^Paperwork/);
  await expect(specialist.point('Registration certificate')).toBeInViewport();

  await specialist.taps(/^Submit$/);
  await specialist.sees('1 point needs an answer before you can submit.');
  const missing = specialist.point(YARIS_LEFT[3]);
  await expect(missing).toBeInViewport({ ratio: 1 });
  await expect(missing).toContainText('Answer missing');
  await expect(specialist.page).toHaveURL(/checklist$/);
});

test('check 7: an unfavourable report ends in no purchase, with no negotiation or charge', async ({
  buyer,
  specialist,
}) => {
  await buyer.taps('Toyota Yaris');
  await specialist.taps(/^Toyota Yaris/, 'Resume the inspection');
  await specialist.sees('146/150');
  await answerAll(specialist, YARIS_LEFT);
  await submitOpinion(specialist, 'Unfavourable', {
    'A-t-elle servi de taxi ?': 'Yes, for years.',
  });

  await buyer.sees('No purchase', 'Karim advises against this car. You owe nothing.');
  await specialist.sees('No purchase');
  for (const person of [buyer, specialist]) {
    await expect(person.text(/negotiated price|Confirm|Fee paid|Invoice/i)).toBeHidden();
  }
});
