import { expect, test } from '../support/fixtures';
import { answerAll, labelsFor, submitOpinion } from '../support/steps';

test.use({ reducedMotion: 'reduce' });

const ZOE = labelsFor('en', { fuel: 'electric', gearbox: 'automatic' });

test('check 8: ten items filled in airplane mode reach the server, and the buyer after submit', async ({
  specialist,
  context,
  newDevice,
}) => {
  await specialist.taps(/^Renault Zoé/, 'Start the inspection');
  await specialist.sees('Everything is saved');

  await context.setOffline(true);
  await answerAll(specialist, ZOE.slice(0, 1), 'Warning');
  await answerAll(specialist, ZOE.slice(1, 10));
  await specialist.sees('10/150', 'Offline · 10 answers kept on this phone');
  await context.setOffline(false);
  await specialist.sees('Everything is saved');

  // Another device can only have them from the server.
  const tablet = await (await newDevice()).becomes('Karim B.');
  await tablet.taps(/^Renault Zoé/, 'Resume the inspection');
  await tablet.sees('10/150');
  await answerAll(tablet, ZOE.slice(10));
  await submitOpinion(tablet, 'Favourable');

  const buyer = await (await newDevice()).becomes('Élise M.');
  await buyer.taps('Renault Zoé', 'Read the report', /^Paperwork/);
  await buyer.sees('149', 'Warning', ...ZOE.slice(0, 10));
  await expect(buyer.text('Battery lease')).toBeVisible();
});
