import { AccessTokens } from './access-tokens';
import { broadcast } from './broadcast';
import type { Context } from './context';
import type { JobQueue } from './jobs';

type Parts = Omit<Context, 'tokens' | 'transaction'>;

export function createContext(parts: Parts, queue: JobQueue): Context {
  const { clock, settings } = parts;
  return {
    ...parts,
    tokens: new AccessTokens(settings.tokenSecret, clock),
    transaction: async (work) => {
      const enqueued: string[] = [];
      const result = await parts.db.transaction().execute((db) =>
        work({
          db,
          clock,
          settings,
          broadcast: (message) => broadcast(db, message),
          enqueue: (job, data, delaySeconds = 0) => {
            enqueued.push(job.name);
            return queue.enqueue(db, job.name, data, delaySeconds);
          },
        }),
      );
      for (const name of enqueued) queue.wake(name);
      return result;
    },
  };
}
