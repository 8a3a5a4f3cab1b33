import { randomUUID } from 'node:crypto';
import { contract, toRequest } from '@vigie/api';
import { beforeAll, describe, expect, it } from 'vitest';
import { useServer } from './harness';
import { addBuyer, addPerson, addSpecialist, LE_HAVRE } from './people';
import { bookingAt, SUMMARY } from './story';

const vigie = useServer();
const PEOPLE = ['anonymous', 'undecided', 'buyer', 'specialist', 'otherBuyer', 'otherSpecialist'];

/** What each rule means: the refusal for each person in that order, or null where they get in. */
const [IN, WHO, ROLE, WHOSE] = [null, 'unauthenticated', 'forbidden', 'not_found'];
const EXPECTED = {
  public: [IN, IN, IN, IN, IN, IN],
  signedIn: [WHO, IN, IN, IN, IN, IN],
  buyer: [WHO, ROLE, IN, ROLE, IN, ROLE],
  specialist: [WHO, ROLE, ROLE, IN, ROLE, IN],
  bookingParty: [WHO, WHOSE, IN, IN, WHOSE, WHOSE],
  bookingBuyer: [WHO, ROLE, IN, ROLE, WHOSE, ROLE],
  bookingSpecialist: [WHO, ROLE, ROLE, IN, ROLE, WHOSE],
};

/** Valid for every endpoint about a booking, so that its request gets as far as the ownership check. */
const INPUT = {
  reason: 'other',
  note: '',
  message: 'Non.',
  outcomeNote: '',
  negotiatedCents: 9000_00,
  feeCents: 100_00,
  opinion: 'favourable',
  summary: SUMMARY,
  answers: [],
  pictureIds: [],
  pictureId: randomUUID(),
  code: 'admin.vin',
  kind: 'photo',
  language: 'fr',
  slotStart: '2027-02-01T09:00:00.000Z',
  location: { ...LE_HAVRE, street: null },
  available: true,
  number: 'TEST-0001',
  response: 'approved',
  description: 'Non.',
  reply: 'Non.',
  rating: 5,
  comment: '',
};

async function refusalFor(endpoint, input, token) {
  const { method, url, data, params } = toRequest(endpoint, input);
  const response = await fetch(`${vigie.url}${url}?${new URLSearchParams(params)}`, {
    method,
    body: data && JSON.stringify(data),
    headers: {
      'idempotency-key': randomUUID(),
      ...(data && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  });
  const code = (await response.json()).error?.code;
  expect(response.status).toBeLessThan(500);
  return [WHO, ROLE, WHOSE].includes(code) ? code : IN;
}

const served = Object.entries(contract).filter(([, endpoint]) => !endpoint.trialOnly);
const trialOnly = Object.entries(contract).filter(([, endpoint]) => endpoint.trialOnly);

describe('access', () => {
  let openApi;
  beforeAll(async () => {
    const { paths } = await (await fetch(`${vigie.url}/api/v1/openapi.json`)).json();
    openApi = Object.values(paths).flatMap(Object.values);
  });

  it.each(served)(
    'to %s follows its declared rule, which OpenAPI states',
    async (name, endpoint) => {
      const { buyer, specialist, one } = await bookingAt(vigie, 'accepted');
      const people = {
        buyer,
        specialist,
        undecided: await addPerson(vigie, null),
        otherBuyer: await addBuyer(vigie),
        otherSpecialist: await addSpecialist(vigie),
      };
      const input = { ...INPUT, ...one, specialistId: specialist.id };
      const refusals = [];
      for (const person of PEOPLE)
        refusals.push(await refusalFor(endpoint, input, await people[person]?.token()));

      expect(refusals).toEqual(EXPECTED[endpoint.access]);
      const { security } = openApi.find(({ operationId }) => operationId === name);
      expect(security).toEqual(endpoint.access === 'public' ? [] : [{ bearer: [] }]);
    },
  );

  it.each(trialOnly)('to %s does not exist outside the trial', async (name, endpoint) => {
    expect(await refusalFor(endpoint, {})).toBe('not_found');
    expect(openApi.map(({ operationId }) => operationId)).not.toContain(name);
  });

  it('to the socket needs a token', async () => {
    const { events, closed } = await vigie.connect('not a token');
    expect([await closed, events]).toEqual([4401, []]);
  });
});
