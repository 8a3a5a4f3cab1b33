import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Context, Job } from './context';
import type { Db, Engine } from './database/engine';

/** About four days of trying, never more than an hour apart. */
const RETRIES = { retryLimit: 100, retryDelay: 2, retryBackoff: true, retryDelayMax: 3600 };
/** A job whose server was killed is handed out again after this long. */
const EXPIRE_SECONDS = 120;

export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, string>();

  constructor(
    engine: Engine,
    private readonly jobs: readonly Job[],
    log: Logger,
  ) {
    this.boss = new PgBoss(engine.jobQueueOptions);
    this.boss.on('error', (err) => log.error({ err }, 'job queue failed'));
  }

  async start(ctx: Context): Promise<void> {
    await this.boss.start();
    for (const job of this.jobs) {
      // A sweep that fails is not retried: the next one does the same work.
      const retries = job.cron ? { retryLimit: 0 } : RETRIES;
      await this.boss.createQueue(job.name, { ...retries, expireInSeconds: EXPIRE_SECONDS });
      if (job.cron) await this.boss.schedule(job.name, job.cron);

      const worker = await this.boss.work<object>(job.name, async (batch) => {
        try {
          for (const { data } of batch) await job.run(ctx, data);
        } catch (err) {
          ctx.log.error({ err, job: job.name }, 'job failed');
          throw err;
        }
        // There may be more waiting, and a worker otherwise takes one job per poll.
        this.wake(job.name);
      });
      this.workers.set(job.name, worker);
    }
  }

  async enqueue(transaction: Db, name: string, data: object, delaySeconds: number): Promise<void> {
    const db = fromKysely(transaction.withoutPlugins());
    await this.boss.send(name, data, { db, startAfter: delaySeconds });
  }

  /** Saves a job that has just been committed from waiting for the next poll. */
  wake(name: string): void {
    const worker = this.workers.get(name);
    if (worker) this.boss.notifyWorker(worker);
  }

  async runSweeps(ctx: Context): Promise<void> {
    for (const job of this.jobs) if (job.cron) await job.run(ctx, {});
  }

  async finish(): Promise<void> {
    await this.boss.drain();
  }

  stop(): Promise<void> {
    return this.boss.stop();
  }
}
