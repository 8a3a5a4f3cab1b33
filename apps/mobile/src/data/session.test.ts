import { ERROR_STATUS } from '@vigie/api';
import { createTranslator } from '@vigie/i18n';
import { startDevice } from '.';
import { BOOKING_ID, ELISE, KARIM, refusal, sent, sessionOf } from '../../test/harness';

const ANSWER = {
  code: 'admin.vin',
  result: 'defect',
  findings: [],
  reading: null,
  note: 'Refrappé.',
};

async function signedIn(user) {
  const { session } = await startDevice();
  await session.signIn(sessionOf(user));
  server['GET /me'] = ({ headers }) =>
    headers.authorization === 'Bearer access-2' ? user : refusal('unauthenticated');
  return session;
}

describe('a session', () => {
  it('refreshes once for ten calls that are refused together, and keeps the new token', async () => {
    const { account } = await signedIn(ELISE);
    server['POST /auth/refresh'] = () => sessionOf(ELISE, 2);
    expect(await Promise.all(Array.from({ length: 10 }, () => account.api.getMe({})))).toEqual(
      Array(10).fill(ELISE),
    );
    expect(sent('POST /auth/refresh')).toHaveLength(1);
    expect(keychain.get('session').password).toBe('refresh-2');
  });

  it.each([
    ['times out', () => Promise.reject(new Error('timeout'))],
    ['meets a server fault', () => refusal('internal')],
    ['meets a Wi-Fi login page', () => '<html>'],
  ])('stays, with its queue, when the refresh %s', async (_, answer) => {
    const session = await signedIn(KARIM);
    server['POST /auth/refresh'] = answer;
    server[`PUT /bookings/${BOOKING_ID}/answers`] = () => refusal('unauthenticated');
    session.account.fieldwork.answers.give(BOOKING_ID, ANSWER);
    await session.account.fieldwork.outbox.flush();
    expect(sent('POST /auth/refresh')).toHaveLength(1);
    expect(session.account.fieldwork.outbox.waiting()).toHaveLength(1);
  });

  it('ends on a definite refusal, and leaves unsent work to that account alone', async () => {
    const session = await signedIn(KARIM);
    session.account.fieldwork.answers.give(BOOKING_ID, ANSWER);
    server['POST /auth/refresh'] = () => refusal('session_expired');
    await expect(session.account.api.getMe({})).rejects.toThrow();
    expect([session.account, session.expired, keychain.has('session')]).toEqual([
      null,
      true,
      false,
    ]);

    requests.length = 0;
    await session.signIn(sessionOf(ELISE));
    await jest.advanceTimersByTimeAsync(60_000);
    expect([session.account.fieldwork.outbox.entries(), requests]).toEqual([[], []]);

    await session.signIn(sessionOf(KARIM));
    expect(session.account.fieldwork.answers.to(BOOKING_ID, ANSWER.code)).toMatchObject(ANSWER);
  });

  it('comes back after a restart with no network, but not after a reinstall', async () => {
    await signedIn(ELISE);
    expect((await startDevice()).session.account.user).toEqual(ELISE);
    disk.stores = {};
    expect((await startDevice()).session.account).toBeNull();
  });
});

it('every refusal that the server can give has its words', () => {
  const translator = createTranslator('fr');
  expect(Object.keys(ERROR_STATUS).filter((code) => !translator.exists(`errors.${code}`))).toEqual(
    [],
  );
});
