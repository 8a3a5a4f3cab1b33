import { describe, expect, it } from 'vitest';
import { useServer } from './harness';
import { addPerson } from './people';
import { outcomes } from './story';

const vigie = useServer({ RATE_LIMIT_FACTOR: '0.1' });

async function send(path, options) {
  const response = await fetch(`${vigie.url}/api/v1${path}`, options);
  return [response.status, (await response.json()).error?.code];
}
const post = (body) => ({ method: 'POST', headers: { 'content-type': 'application/json' }, body });

describe('the server', () => {
  it.each([
    ['broken JSON', '/auth/sign-in', post('{"email":'), [400, 'bad_request']],
    ['JSON that is not an object', '/auth/sign-in', post('"text"'), [400, 'bad_request']],
    ['a body over 1 MB', '/auth/sign-in', post(`"${'x'.repeat(1 << 20)}"`), [413, 'too_large']],
    ['a broken address', '/bookings/%zz', {}, [400, 'bad_request']],
    ['an unknown path', '/nothing', {}, [404, 'not_found']],
    ['an empty number', '/places/at?lat=&lng=2', {}, [422, 'invalid_input']],
    ['a pin abroad', '/places/at?lat=50.85&lng=4.35', {}, [422, 'france_only']],
    ['a pin at the pole', '/places/at?lat=90&lng=180', {}, [422, 'france_only']],
    ['a pin in France', '/places/at?lat=49.5&lng=0.11', {}, [200, undefined]],
  ])('answers %s in the contract’s terms', async (_, path, options, answer) => {
    expect(await send(path, options)).toEqual(answer);
  });

  it('limits each person’s rate, and says how long to wait', async () => {
    const [eager, calm] = [await addPerson(vigie, 'buyer'), await addPerson(vigie, 'buyer')];
    const answers = await outcomes(Array.from({ length: 32 }, () => eager.getMe({})));
    expect(answers.filter((code) => code === 'rate_limited')).toHaveLength(2);
    const headers = { authorization: `Bearer ${await eager.token()}` };
    const response = await fetch(`${vigie.url}/api/v1/me`, { headers });
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await outcomes([calm.getMe({})])).toEqual(['done']);
  });

  it('closes a socket on a frame over 16 KB', async () => {
    const { socket, closed } = await vigie.connect(await (await addPerson(vigie, 'buyer')).token());
    socket.send('x'.repeat(17 * 1024));
    expect(await closed).toBe(1009);
  });

  it('logs requests and faults without what people typed', async () => {
    await vigie.anyone.searchPlaces({ q: '8 allée Secrète, Rouen' });
    const failing = vigie.db.selectFrom('users').selectAll().where('id', '=', 'Secrète').execute();
    await failing.catch((err) => vigie.ctx.log.error({ err }, 'on purpose'));
    await expect.poll(() => vigie.logs.join()).toContain('"route":"/api/v1/places"');
    expect(vigie.logs.join()).toContain('22P02');
    expect(vigie.logs.join()).not.toMatch(/Secr|Bearer/);
  });
});
