import type { AnswerChange, SavedAnswer } from '@vigie/api';
import { checklistFor, fitsCheckpoint, sameAnswer } from '@vigie/domain';
import type { Transaction } from '../../infra/context';
import { invalidField } from '../../infra/refusal';
import type { LockedBooking } from '../bookings';
import { readAnswers, writeAnswers } from './stored-answers';

/**
 * No clock takes part. A device's own later revision wins; another device's answer is replaced
 * only by someone who had it in front of them, so a defect never turns into "ok" unseen.
 */
function judge(change: AnswerChange, stored?: SavedAnswer): 'write' | 'outdated' | 'conflict' {
  if (!stored) return 'write';
  const { deviceId, count } = stored.revision;
  if (deviceId === change.revision.deviceId) {
    return change.revision.count > count ? 'write' : 'outdated';
  }
  const seen = change.replaces?.deviceId === deviceId && change.replaces.count === count;
  return seen || sameAnswer(change, stored) ? 'write' : 'conflict';
}

/** Answers with the inspection as it then stands, and the stored answers that held out. */
export async function mergeAnswers(
  tx: Transaction,
  booking: LockedBooking,
  changes: readonly AnswerChange[],
): Promise<{ answers: SavedAnswer[]; conflicts: SavedAnswer[] }> {
  const checklist = checklistFor(booking.checklistVersion, booking);
  const answers = new Map((await readAnswers(tx, booking.id)).map((a) => [a.code, a]));
  const written = new Map<string, SavedAnswer>();
  const conflicts: SavedAnswer[] = [];

  for (const [index, change] of changes.entries()) {
    const checkpoint = checklist.find(({ code }) => code === change.code);
    if (!checkpoint || !fitsCheckpoint(checkpoint, change)) {
      throw invalidField(`answers.${index}`, 'invalid');
    }
    const stored = answers.get(change.code);
    const verdict = judge(change, stored);
    if (verdict === 'conflict' && stored) conflicts.push(stored);
    if (verdict === 'write') for (const map of [answers, written]) map.set(change.code, change);
  }

  await writeAnswers(tx, booking.id, [...written.values()]);
  return { answers: [...answers.values()], conflicts };
}
