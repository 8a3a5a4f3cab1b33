import { checklistFor, FUELS, GEARBOXES, LANGUAGES } from '@vigie/domain';
import { describe, expect, it } from 'vitest';
import { checklistWording } from '.';

function worded(language, car) {
  const words = checklistWording(language, car);
  return checklistFor(1, car).map((point) => ({
    ...words.checkpoint(point),
    findings: point.findings.map(words.finding),
  }));
}

const cars = FUELS.flatMap((fuel) => GEARBOXES.map((gearbox) => ({ fuel, gearbox })));
const allText = (language, car) => JSON.stringify(worded(language, car).map(Object.values));

describe('the checklist’s wording', () => {
  it.each(cars)('gives a $fuel $gearbox car 150 different labels in each language', (car) => {
    for (const language of LANGUAGES) {
      expect(new Set(worded(language, car).map(({ label }) => label)).size).toBe(150);
    }
  });

  it.each(GEARBOXES)(
    'asks an electric car, even a %s one, about its battery and no engine',
    (gearbox) => {
      const car = { fuel: 'electric', gearbox };
      expect(allText('en', car)).not.toMatch(/clutch|\boil\b|exhaust|timing|fuel|turbo|gearbox/i);
      expect(allText('fr', car)).not.toMatch(/embrayage|huile|échappement|courroie|carburant/i);
      expect(worded('en', car).map(({ label }) => label)).toEqual(
        expect.arrayContaining([
          'Battery health (SoH)',
          'Battery lease',
          'Charging port',
          'Charging cables',
        ]),
      );
    },
  );

  it('asks about a clutch only with a manual gearbox, and about AdBlue only of a diesel', () => {
    expect(allText('en', { fuel: 'diesel', gearbox: 'manual' })).toMatch(/AdBlue.*Clutch/);
    expect(allText('en', { fuel: 'petrol', gearbox: 'automatic' })).not.toMatch(/adblue|clutch/i);
  });
});
