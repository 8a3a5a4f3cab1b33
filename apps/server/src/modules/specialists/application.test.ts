import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useServer } from '../../../test/harness';
import { addBuyer, addPerson } from '../../../test/people';
import { download, JPEG } from '../../../test/pictures';
import { requestFor } from '../../../test/story';

const vigie = useServer();

/** Each applicant has a town to themselves. */
async function applicant(baseInseeCode) {
  const person = await addPerson(vigie, 'specialist');
  const send = async (kind) =>
    (await person.uploadDocument({ documentId: randomUUID(), kind }, { file: JPEG })).stored;
  const application = {
    firstName: 'Inès',
    lastName: 'Fictive',
    phone: '0639980004',
    portraitId: await send('portrait'),
    legalName: 'Inès Fictive',
    siret: '000 000 018 00002',
    soleTrader: true,
    vatLiable: true,
    billingAddress: { street: '3 rue Haute', postcode: '59000', city: 'Lille' },
    experienceYears: 9,
    specialties: ['diesel'],
    bio: 'Mécanicienne.',
    baseInseeCode,
    rateBp: 1000,
    radiusKm: 20,
    weeklySlots: [(6 * 24 + 10) * 60],
    proofIds: [await send('proof')],
    acceptsMandate: true,
  };
  const save = (changes) => person.saveOwnProfile({ ...application, ...changes });
  const { base, status } = await save();
  const buyer = await addBuyer(vigie);
  return {
    person,
    buyer,
    save,
    status,
    decide: (decision) =>
      vigie.db
        .updateTable('specialistProfiles')
        .set({ status: decision })
        .where('userId', '=', person.id)
        .execute(),
    seen: async () => (await buyer.searchSpecialists({ lat: base.lat, lng: base.lng })).specialists,
  };
}

describe('a specialist', () => {
  it('is hidden until approved, then shown with a photo and a town’s centre, and no proof', async () => {
    const { status, decide, seen, person } = await applicant('29019');
    expect([status, await seen()]).toEqual(['pending_review', []]);
    await decide('approved');

    const [card] = await seen();
    expect(card).toMatchObject({ name: 'Inès F.', commune: 'Brest', distanceKm: 0 });
    expect((await download(vigie, card.photoUrl)).response.status).toBe(200);
    expect(JSON.stringify(card).match(/link=/g)).toHaveLength(1);
    expect((await person.getOwnProfile({})).profile).toMatchObject({
      siret: '00000001800002',
      vatNumber: 'FR66000000018',
    });
  });

  it.each([
    ['approved', { rateBp: 1500, bio: 'Autre.' }, 'approved'],
    ['approved', { siret: '00000001800010' }, 'pending_review'],
    ['approved', { legalName: 'Garage Fictif' }, 'pending_review'],
    ['rejected', {}, 'pending_review'],
    ['suspended', { legalName: 'Garage Fictif' }, 'suspended'],
  ])('who is %s and saves %j is then %s', async (before, changes, after) => {
    const { decide, save } = await applicant('48095');
    await decide(before);
    expect((await save(changes)).status).toBe(after);
  });

  it('cannot apply without a proof or the mandate, or with someone else’s document', async () => {
    const [{ save }, other] = [await applicant('48095'), await applicant('48095')];
    const [theirs] = (await other.person.getOwnProfile({})).profile.documents;
    await expect(save({ portraitId: theirs.id })).rejects.toThrow('pictures_missing');
    for (const [changes, fields] of [
      [{ proofIds: [] }, { proofIds: 'proof_needed' }],
      [{ acceptsMandate: false }, { acceptsMandate: 'must_accept' }],
    ]) {
      await expect(save(changes)).rejects.toMatchObject({ details: { fields } });
    }
  });

  it('leaves no file behind when they remove their photo', async () => {
    const { person, save } = await applicant('48095');
    const { url } = (await person.getOwnProfile({})).profile.documents.find(
      ({ kind }) => kind === 'portrait',
    );
    await save({ portraitId: null });
    expect((await download(vigie, url)).response.status).toBe(404);
  });

  it('is neither listed nor booked while paused', async () => {
    const { person, buyer, decide, seen } = await applicant('76351');
    await decide('approved');
    const request = await requestFor(buyer, person);
    await person.setAvailable({ available: false });
    expect(await seen()).toEqual([]);
    await expect(buyer.createBooking(request)).rejects.toThrow('specialist_unavailable');
  });

  it('in Guadeloupe offers their week, less days off, plus one-off slots, in local time', async () => {
    const { person, buyer, decide } = await applicant('97120');
    await decide('approved');
    await person.setDayException({ day: '2027-01-10', off: true, extra: [] });
    await person.setDayException({ day: '2027-01-12', off: false, extra: [20 * 60] });
    const { slots } = await buyer.listSlots({ specialistId: person.id });
    expect(slots.slice(0, 2).map(({ start }) => start)).toEqual([
      '2027-01-13T00:00:00.000Z',
      '2027-01-17T14:00:00.000Z',
    ]);

    for (const day of ['2027-01-05', '2027-02-30', '2027-06-01']) {
      await expect(person.setDayException({ day, off: true, extra: [] })).rejects.toThrow(
        'invalid_input',
      );
    }
  });
});
