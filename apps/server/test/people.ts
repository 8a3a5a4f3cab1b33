import { randomUUID } from 'node:crypto';
import { createUser } from '../src/modules/accounts';
import { communeByCode } from '../src/modules/places';
import { clientFor } from './harness';

export const LE_HAVRE = { inseeCode: '76351', lat: 49.4935, lng: 0.1079 };

/** A signed-in person, with the contract's own client. Their token follows the clock. */
export async function addPerson(vigie, role, details = {}) {
  const user = await createUser(vigie.ctx, {
    role,
    firstName: role === 'buyer' ? 'Élise' : 'Karim',
    lastName: role === 'buyer' ? 'Martin' : 'Benali',
    email: `${randomUUID()}@example.org`,
    language: 'fr',
    phone: role === 'buyer' ? '+33639980001' : '+33639980002',
    billingAddress: { street: '2 rue de l’Exemple', postcode: '59000', city: 'Lille' },
    ...details,
  });
  const token = () =>
    vigie.ctx.tokens.issue(user.authUid, { id: user.id, role, sessionId: user.id });
  return { id: user.id, token, ...clientFor(vigie.url, token) };
}

export async function addBuyer(vigie, card = 'test_success') {
  const buyer = await addPerson(vigie, 'buyer');
  await buyer.saveCard({ token: card });
  return buyer;
}

export async function addSpecialist(vigie, profile = {}) {
  const specialist = await addPerson(vigie, 'specialist');
  const days = [0, 1, 2, 3, 4, 5, 6];
  await vigie.db
    .insertInto('specialistProfiles')
    .values({
      userId: specialist.id,
      status: 'approved',
      bio: 'Fictional.',
      experienceYears: 10,
      specialties: ['diesel'],
      rateBp: 1000,
      radiusKm: 50,
      baseLat: 49.5066,
      baseLng: 0.1983,
      commune: communeByCode('76341'),
      mandateAcceptedAt: vigie.clock.now(),
      timeZone: 'Europe/Paris',
      weeklySlots: days.flatMap((day) => [10, 14].map((hour) => (day * 24 + hour) * 60)),
      siret: '00000000000000',
      legalName: 'Karim Benali',
      soleTrader: true,
      vatNumber: 'FR00000000000',
      paymentAccountId: `account-${specialist.id}`,
      ...profile,
    })
    .execute();
  return specialist;
}
