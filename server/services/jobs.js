import PgBoss from 'pg-boss';
import { closePool, createPool } from '../database.js';
import { lockJobSetup } from '../queries/jobs.js';

const POLL_INTERVAL_MS = 2000;
const CRON_TIME_ZONE = 'Africa/Johannesburg';

// Exponential backoff from 3 s: 16 retries span two to four days.
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 3, retryBackoff: true };

/**
 * Uses fetch() instead of pg-boss's work(), which keeps the data of finished
 * jobs, sleeps between jobs while a backlog waits, and leaves a rejection
 * unhandled when the connection drops as a job completes.
 */
const createWorker = (boss, context, { name, run }) => {
  const logger = context.logger.child({ job: name });
  let drainPromise = null;
  let isNotified = false;
  let isStopped = false;

  const runJob = async ({ id, data, retryCount, retryLimit }) => {
    try {
      await run(context, data);
    } catch (err) {
      if (retryCount < retryLimit) {
        logger.warn({ err, retryCount }, 'job failed and will be retried');
        await boss.fail(name, id);
        return;
      }
      logger.error({ err, retryCount }, 'job failed permanently');
    }
    await boss.deleteJob(name, id);
  };

  const drainQueue = async () => {
    let job;
    do {
      isNotified = false;
      [job] = await boss.fetch(name, { includeMetadata: true });
      if (job) {
        await runJob(job);
      }
    } while ((job || isNotified) && !isStopped);
  };

  const notify = () => {
    isNotified = true;
    if (drainPromise || isStopped) {
      return;
    }
    drainPromise = drainQueue()
      .catch(err => logger.warn({ err }, 'job queue is unavailable'))
      .finally(() => {
        drainPromise = null;
      });
  };

  const pollTimer = setInterval(notify, POLL_INTERVAL_MS);

  const stop = async () => {
    isStopped = true;
    clearInterval(pollTimer);
    await drainPromise;
  };

  return { notify, stop };
};

/** Jobs run at least once, so `run` must tolerate a repeat. */
export const createJobs = (context, definitions) => {
  const { config, database, logger } = context;
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, max: 1 });
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    ...RETRY_OPTIONS,
  });
  boss.on('error', err => logger.warn({ err }, 'job scheduler error'));
  const workers = new Map();

  const createQueues = async () => {
    for (const { name, cron } of definitions) {
      await boss.createQueue(name, RETRY_OPTIONS);
      if (cron) {
        await boss.schedule(name, cron, {}, { tz: CRON_TIME_ZONE });
      }
    }
  };

  const start = async () => {
    await database.runTransaction(async transaction => {
      await lockJobSetup(transaction);
      await boss.start();
      await createQueues();
    });
    for (const definition of definitions) {
      workers.set(definition.name, createWorker(boss, context, definition));
    }
  };

  /** Adds one job per item of `payloads`. They commit or roll back with `transaction`. */
  const enqueue = async (transaction, name, ...payloads) => {
    const worker = workers.get(name);
    if (!worker) {
      throw new Error(`job "${name}" is not declared by any feature`);
    }
    if (payloads.length === 0) {
      return;
    }
    const executeSql = async (text, values) => ({
      rows: await transaction.query(text, values),
    });
    await boss.insert(
      payloads.map(data => ({ name, data })),
      { db: { executeSql } },
    );
    transaction.afterCommit(worker.notify);
  };

  const stop = async () => {
    await Promise.all([...workers.values()].map(worker => worker.stop()));
    await boss.stop();
    await closePool(pool);
  };

  return { start, enqueue, stop };
};
