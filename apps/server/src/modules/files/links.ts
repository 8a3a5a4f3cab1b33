import { API_PREFIX, contract, type InputOf } from '@vigie/api';
import { HOUR_MS } from '@vigie/domain';
import type { Context, Scope } from '../../infra/context';
import type { Download } from '../../infra/http/route';
import { refusal } from '../../infra/refusal';
import { sign, unsign } from '../../infra/signed-text';
import { variantsOf } from './pictures';

/**
 * For someone whose access has just been checked. It lasts between one and two hours, and stays the
 * same within the hour so that a phone's cache can work. `name` must be plain ASCII of our own.
 */
export function linkTo({ settings, clock }: Scope, key: string, name = ''): string {
  const untilHour = Math.floor(clock.now().getTime() / HOUR_MS) + 2;
  const link = sign(settings.tokenSecret, 'file', [key, untilHour, name].join('~'));
  return `${API_PREFIX}${contract.getFile.path}?link=${link}`;
}

export function linksToPicture(scope: Scope, key: string): { url: string; thumbnailUrl: string } {
  const { full, thumbnail } = variantsOf(key);
  return { url: linkTo(scope, full), thumbnailUrl: linkTo(scope, thumbnail) };
}

export async function getFile(
  ctx: Context,
  _caller: null,
  { link }: InputOf<typeof contract.getFile>,
): Promise<Download> {
  const [key, untilHour, name] = unsign(ctx.settings.tokenSecret, 'file', link)?.split('~') ?? [];
  if (!key || ctx.clock.now().getTime() >= Number(untilHour) * HOUR_MS) throw refusal('forbidden');

  const file = await ctx.files.get(key);
  if (!file) throw refusal('not_found');
  return { ...file, name, type: key.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' };
}
