import { describe, expect, it } from 'vitest';
import { createClient } from './client';
import { contract } from './contract';
import { pathKeys } from './endpoint';

const ID = '0b0e7c1e-8a53-4c8e-9d0a-0f4f6f1f3a11';

/** A client on a network that gives these answers in turn. */
function clientFor(answers, options = {}) {
  const sent = [];
  let keys = 0;
  const client = createClient({
    baseUrl: '',
    accessToken: () => 'first',
    newIdempotencyKey: () => `key-${++keys}`,
    adapter: async (config) => {
      sent.push(config);
      const answer = answers.shift();
      if (answer instanceof Error) throw answer;
      return { ...answer, headers: {}, config };
    },
    ...options,
  });
  return { client, sent };
}

const refusal = (status, code, details) => ({ status, data: { error: { code, details } } });

describe('the client', () => {
  it('spreads an input over the path and the query', async () => {
    const { client, sent } = clientFor([{ status: 200, data: { reviews: [], nextCursor: null } }]);
    await client.listReviews({ specialistId: ID, limit: 5 });
    expect(sent[0].url).toBe(`/api/v1/specialists/${ID}/reviews`);
    expect(sent[0].params).toEqual({ limit: 5 });
  });

  it('reports a refusal as final, with its details', async () => {
    const { client } = clientFor([refusal(409, 'price_changed', { feeCents: 90_00 })]);
    await expect(client.payFee({ bookingId: ID })).rejects.toMatchObject({
      code: 'price_changed',
      details: { feeCents: 90_00 },
      isFinal: true,
    });
  });

  it.each([
    ['a Wi-Fi login page', { status: 200, data: '<html>Welcome</html>' }, 'unreachable'],
    ['a proxy’s own refusal', { status: 403, data: 'Forbidden' }, 'unreachable'],
    ['a cut link', new Error('socket hang up'), 'unreachable'],
    ['a server fault', refusal(500, 'internal'), 'internal'],
    ['a rate limit', refusal(429, 'rate_limited'), 'rate_limited'],
  ])('treats %s as worth another try', async (_, answer, code) => {
    const { client } = clientFor([answer]);
    await expect(client.signOut({})).rejects.toMatchObject({ code, isFinal: false });
  });

  it('renews a refused token once, and repeats the command under the same key', async () => {
    let token = 'first';
    const { client, sent } = clientFor(
      [refusal(401, 'unauthenticated'), refusal(401, 'unauthenticated')],
      { accessToken: () => token, renewAccessToken: async () => void (token = 'second') },
    );
    await expect(client.acceptBooking({ bookingId: ID })).rejects.toThrow('unauthenticated');
    expect(sent.map(({ headers }) => [headers.authorization, headers['idempotency-key']])).toEqual([
      ['Bearer first', 'key-1'],
      ['Bearer second', 'key-1'],
    ]);
  });
});

describe('the contract', () => {
  const endpoints = Object.values(contract);

  it('gives each method and path to one endpoint', () => {
    const routes = endpoints.map(({ method, path }) => `${method} ${path}`);
    expect(new Set(routes).size).toBe(endpoints.length);
  });

  it.each(endpoints)('fills $method $path from its input, under a fitting rule', (endpoint) => {
    const keys = pathKeys(endpoint);
    expect(Object.keys(endpoint.input.entries)).toEqual(expect.arrayContaining(keys));
    expect(endpoint.access.startsWith('booking')).toBe(keys.includes('bookingId'));
  });
});
