import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from '../../src/types/clock';
import { isFromFuture } from '../../src/utils/freshness';
import { DAY, wallClock } from '../../src/utils/time';
import type { Database } from '../db/database';
import type { Agency } from './agency';
import { saveMeasurements } from './repository';
import { FEEDS, type Feed } from './wire';

interface PollOptions {
  db: Database;
  agency: Agency;
  clock: Clock;
  log: FastifyBaseLogger;
  stop: AbortSignal;
}

/**
 * Reads today and yesterday from both feeds. That always covers the last 24 hours, so start-up, outages,
 * midnight and revised hours need no handling of their own. A call that fails holds no other back.
 */
export async function pollAgency({ db, agency, clock, log, stop }: PollOptions): Promise<void> {
  const dates = [clock.now(), clock.now() - DAY].map((instant) => wallClock(instant).date);

  async function readFeed(feed: Feed): Promise<void> {
    for (const date of dates) {
      try {
        for await (const page of agency.readDay(feed, date, stop)) {
          const now = clock.now();
          const valid = page.filter((measurement) => !isFromFuture(measurement, now));
          await saveMeasurements(db, feed, valid, now);
        }
      } catch (err) {
        if (!stop.aborted) log.warn({ feed, date, err }, 'could not update from the agency');
      }
    }
  }

  await Promise.all(FEEDS.map(readFeed));
}
