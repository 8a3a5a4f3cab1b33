import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { clientFor, useServer } from '../../../test/harness';
import { outcomes } from '../../../test/story';

const vigie = useServer();
const PASSWORD = 'un été très long';
const newcomer = (more) => ({
  email: `${randomUUID()}@example.org`,
  password: PASSWORD,
  firstName: 'Élise',
  lastName: 'Martin',
  language: 'fr',
  client: 'native',
  ...more,
});
const as = ({ accessToken }) => clientFor(vigie.url, () => accessToken);
const refresh = ({ user, refreshToken }) =>
  vigie.anyone.refreshSession({ userId: user.id, refreshToken });
const signIn = (email, password) => vigie.anyone.signIn({ email, password, client: 'native' });

describe('an account', () => {
  it('opens again however the address and the accents are typed', async () => {
    const { user } = await vigie.anyone.signUp(newcomer({ email: ' Elise@Example.ORG' }));
    const again = await signIn('elise@example.org ', PASSWORD.normalize('NFD'));
    expect(again.user).toEqual({ ...user, email: 'elise@example.org', role: null });
  });

  it('is made once when the form is sent twice at once', async () => {
    const form = newcomer();
    const both = await outcomes([vigie.anyone.signUp(form), vigie.anyone.signUp(form)]);
    expect(both.sort()).toEqual(['done', 'email_taken']);
  });

  it('names each field that is wrong', async () => {
    await expect(
      vigie.anyone.signUp(newcomer({ email: 'a@b', password: 'court' })),
    ).rejects.toMatchObject({
      details: { fields: { email: 'not_an_email', password: 'password_too_short' } },
    });
  });

  it('takes one role for good, with a token for it', async () => {
    const session = await vigie.anyone.signUp(newcomer());
    await expect(as(session).getCard({})).rejects.toThrow('forbidden');
    const buyer = as(await as(session).chooseRole({ role: 'buyer' }));
    expect(await buyer.getCard({})).toEqual({ card: null });
    await expect(buyer.chooseRole({ role: 'specialist' })).rejects.toThrow('role_already_chosen');
  });

  it('changes only the details that are sent', async () => {
    const me = as(await vigie.anyone.signUp(newcomer()));
    await me.updateMe({ phone: '06 39 98 12 34' });
    expect(await me.updateMe({})).toMatchObject({ firstName: 'Élise', phone: '+33639981234' });
  });
});

describe('guessing a password', () => {
  it.each([true, false])(
    'is slowed after five tries, even in parallel (account: %s)',
    async (exists) => {
      const form = newcomer();
      if (exists) await vigie.anyone.signUp(form);
      const tries = await outcomes(
        Array.from({ length: 7 }, () => signIn(form.email, 'a wrong guess')),
      );
      expect(tries.filter((code) => code === 'wrong_credentials')).toHaveLength(5);
      expect(tries.filter((code) => code === 'too_many_attempts')).toHaveLength(2);

      await vigie.wait(1);
      expect(await outcomes([signIn(form.email, PASSWORD)])).toEqual([
        exists ? 'done' : 'wrong_credentials',
      ]);
    },
  );
});

describe('a session', () => {
  it('gives the same successor again when a reply was lost', async () => {
    const first = await vigie.anyone.signUp(newcomer());
    const [lost, resent] = [await refresh(first), await refresh(first)];
    expect(resent.refreshToken).toBe(lost.refreshToken);
    expect(resent.refreshToken).not.toBe(first.refreshToken);
  });

  it('ends for everyone when a token is used after its successor', async () => {
    const first = await vigie.anyone.signUp(newcomer());
    const third = await refresh(await refresh(first));
    await expect(refresh(first)).rejects.toThrow('session_expired');
    await expect(refresh(third)).rejects.toThrow('session_expired');
    await expect(as(third).getMe({})).rejects.toThrow('unauthenticated');
  });

  it('is not ended by a token that we did not sign', async () => {
    const session = await refresh(await refresh(await vigie.anyone.signUp(newcomer())));
    const altered = session.refreshToken.replace('.3.', '.1.');
    await expect(refresh({ ...session, refreshToken: altered })).rejects.toThrow('session_expired');
    expect((await refresh(session)).user.id).toBe(session.user.id);
  });

  it('has access for 15 minutes, and lasts 60 idle days', async () => {
    const first = await vigie.anyone.signUp(newcomer());
    await vigie.wait(0.26);
    await expect(as(first).getMe({})).rejects.toThrow('unauthenticated');
    await vigie.wait(59 * 24);
    const second = await refresh(first);
    await vigie.wait(60 * 24);
    await expect(refresh(second)).rejects.toThrow('session_expired');
  });

  it('loses its tokens and its socket at sign-out', async () => {
    const session = await vigie.anyone.signUp(newcomer());
    const { closed } = await vigie.connect(session.accessToken);
    await as(session).signOut({});
    expect(await outcomes([as(session).getMe({}), refresh(session)])).toEqual([
      'unauthenticated',
      'session_expired',
    ]);
    expect(await closed).toBe(4401);
  });

  it('keeps a browser’s refresh token out of reach of scripts', async () => {
    const post = (path, body, cookie = '') =>
      fetch(`${vigie.url}/api/v1/auth/${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', cookie },
        body: JSON.stringify(body),
      });
    const signedUp = await post('sign-up', newcomer({ client: 'web' }));
    const { user, refreshToken } = await signedUp.json();
    const cookie = signedUp.headers.get('set-cookie');
    expect(refreshToken).toBeNull();
    expect(cookie).toMatch(/HttpOnly; SameSite=Strict/);

    const refreshed = await post('refresh', { userId: user.id }, cookie.split(';')[0]);
    expect(await refreshed.json()).toMatchObject({ user, refreshToken: null });
  });
});
