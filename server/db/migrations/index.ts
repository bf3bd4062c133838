import type { Migration } from 'kysely';
import * as tables from './0001-tables';

/** Run in the order of their names. Add a new one for each change, and never edit one that has been released. */
export const migrations: Record<string, Migration> = { '0001-tables': tables };
