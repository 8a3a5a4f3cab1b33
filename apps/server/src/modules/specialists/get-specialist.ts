import type { contract, InputOf, Slot, Specialist } from '@vigie/api';
import type { Caller } from '../../infra/access-tokens';
import type { Scope } from '../../infra/context';
import { refusal } from '../../infra/refusal';
import { cardOf, covers, listed, type Listed } from './listed';
import { slotsOf } from './slots';

function readListed(scope: Scope, specialistId: string): Promise<Listed> {
  return listed(scope)
    .where('userId', '=', specialistId)
    .executeTakeFirstOrThrow(() => refusal('specialist_unavailable'));
}

export async function getSpecialist(
  scope: Scope,
  _buyer: Caller,
  { specialistId, ...point }: InputOf<typeof contract.getSpecialist>,
): Promise<Specialist> {
  const specialist = await readListed(scope, specialistId);
  if (!covers(specialist, point)) throw refusal('out_of_range');
  const { firstName, bio, specialties } = specialist;
  return { ...cardOf(scope, specialist, point), firstName, bio, specialties };
}

export async function listSlots(
  scope: Scope,
  _buyer: Caller,
  { specialistId }: InputOf<typeof contract.listSlots>,
): Promise<{ slots: Slot[] }> {
  return { slots: slotsOf(await readListed(scope, specialistId), scope.clock.now()) };
}
