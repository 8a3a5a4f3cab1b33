import { distanceKm } from '@vigie/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { addBuyer, addSpecialist } from '../../../test/people';

const vigie = useServer();
const KM_PER_DEGREE = 111.19508;
const north = ({ lat, lng }, km) => ({ baseLat: lat + km / KM_PER_DEGREE, baseLng: lng });

describe('searching for a specialist', () => {
  it('compares the radius with the unrounded distance, and shows whole kilometres', async () => {
    const car = { lat: -21, lng: 55.5 };
    const buyer = await addBuyer(vigie);
    const specialist = await addSpecialist(vigie, { ...north(car, 25.2), radiusKm: 25 });
    expect((await buyer.searchSpecialists(car)).specialists).toEqual([]);
    await expect(buyer.getSpecialist({ ...car, specialistId: specialist.id })).rejects.toThrow(
      'out_of_range',
    );

    await vigie.db
      .updateTable('specialistProfiles')
      .set({ radiusKm: 30 })
      .where('userId', '=', specialist.id)
      .execute();
    expect((await buyer.searchSpecialists(car)).specialists).toMatchObject([
      { name: 'Karim B.', distanceKm: 25, rating: null, nextSlot: '2027-01-06T09:00:00.000Z' },
    ]);
  });

  it('leaves out whoever is not approved or has paused', async () => {
    const car = { lat: 16.2, lng: -61.5 };
    for (const profile of [
      { status: 'pending_review' },
      { status: 'suspended' },
      { available: false },
    ]) {
      await addSpecialist(vigie, { ...north(car, 1), ...profile });
    }
    expect((await (await addBuyer(vigie)).searchSpecialists(car)).total).toBe(0);
  });

  it('sorts by distance, rating or rate, across pages', async () => {
    const car = { lat: 42, lng: 9 };
    await addSpecialist(vigie, { ...north(car, 1), rateBp: 1500 });
    await addSpecialist(vigie, { ...north(car, 2), rateBp: 800, ratingSum: 8, reviewCount: 2 });
    await addSpecialist(vigie, { ...north(car, 3), rateBp: 1200, ratingSum: 5, reviewCount: 1 });
    const buyer = await addBuyer(vigie);
    const order = async (sort) => {
      const first = await buyer.searchSpecialists({ ...car, sort, limit: 2 });
      const second = await buyer.searchSpecialists({ ...car, sort, offset: first.nextOffset });
      return [...first.specialists, ...second.specialists].map((card) => card.distanceKm).join();
    };
    expect(await Promise.all(['distance', 'rating', 'rate'].map(order))).toEqual([
      '1,2,3',
      '3,2,1',
      '2,3,1',
    ]);
  });

  it('equals a great-circle filter over everyone', async () => {
    const degrees = (min) =>
      fc.integer({ min: min * 1000, max: (min + 3) * 1000 }).map((n) => n / 1000);
    const draw = fc.record({
      lat: degrees(46),
      lng: degrees(-1),
      radiusKm: fc.integer({ min: 5, max: 150 }),
    });
    const bases = fc.sample(fc.noBias(draw), { seed: 5, numRuns: 80 });
    for (const base of bases) {
      base.id = (
        await addSpecialist(vigie, {
          baseLat: base.lat,
          baseLng: base.lng,
          radiusKm: base.radiusKm,
        })
      ).id;
    }
    const buyer = await addBuyer(vigie);
    for (const { lat, lng } of fc.sample(fc.noBias(draw), { seed: 6, numRuns: 25 })) {
      const away = (base) => distanceKm(base, { lat, lng });
      const expected = bases
        .filter((base) => away(base) <= base.radiusKm)
        .sort((a, b) => away(a) - away(b));
      const { specialists } = await buyer.searchSpecialists({ lat, lng, limit: 100 });
      expect(specialists.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }
  });
});
