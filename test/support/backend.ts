import { startBackend, type Backend, type BackendOptions } from '../../dev/backend';
import { createDevClock, type DevClock } from '../../dev/clock';
import { createThrowAwayDatabase } from '../../dev/database';
import type { Clock } from '../../src/types/clock';

export interface TestBackend<C extends Clock = DevClock> extends Backend<C> {
  /** Every line that the server has logged, each one JSON. */
  logs(): string[];
}

/** The real server on a database of its own, which `close()` drops. */
export async function startTestBackend<C extends Clock = DevClock>(
  options: Partial<Omit<BackendOptions<C>, 'databaseUrl' | 'logStream'>> = {},
): Promise<TestBackend<C>> {
  const database = await createThrowAwayDatabase();
  const lines: string[] = [];
  try {
    // Nothing here has to outlive a crash of PostgreSQL itself, so commits need not wait for the disk.
    await database.administer(`alter database ${database.name} set synchronous_commit = off`);
    const backend = await startBackend({
      ...options,
      clock: options.clock ?? (createDevClock() as Clock as C),
      databaseUrl: database.url,
      logStream: { write: (line) => lines.push(line) },
    });
    return { ...backend, logs: () => [...lines], close: () => backend.close().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
