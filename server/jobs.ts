import type { FastifyInstance } from 'fastify';
import { SECOND } from '../src/utils/time';
import type { Database } from './db/database';
import { whileLeader } from './db/leader';
import { repeat, type Job } from './repeat';

interface Jobs {
  everyProcess: Job[];
  /** Run by one of the processes that share the database. Another takes over when it goes. */
  oneProcess: Job[];
}

/** Runs the jobs from the moment the server is ready until `stop` fires. Closing the server waits for them. */
export function scheduleJobs(app: FastifyInstance, db: Database, stop: AbortSignal, jobs: Jobs): void {
  const runAll = (list: Job[], until: AbortSignal): Promise<unknown> =>
    Promise.all(list.map((job) => repeat(job, until, app.log)));
  let running: Promise<unknown> | undefined;

  // The server is ready once it knows whether it leads.
  app.addHook('onReady', async () => {
    await new Promise<void>((decided) => {
      const lead = (term: AbortSignal): Promise<unknown> => {
        app.log.info('this process now polls the agency');
        decided();
        return runAll(jobs.oneProcess, term);
      };
      const run = (): Promise<void> => whileLeader(db, stop, lead).finally(decided);
      running = runAll([...jobs.everyProcess, { name: 'lead', every: SECOND, run }], stop);
    });
  });

  app.addHook('onClose', async () => {
    await running;
  });
}
