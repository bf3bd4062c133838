import type { ZodMiniType } from 'zod/mini';
import type { Unsubscribe } from './common';

/** JSON records by key. Each is validated alone, so one that is damaged costs no other. */
export interface LocalStore {
  /** Undefined when the record is missing or damaged. */
  read<T>(key: string, schema: ZodMiniType<T>): T | undefined;
  /** Never throws: a refused write is kept in memory, reported, and tried again with the next write. */
  write(key: string, value: unknown): void;
  remove(key: string): void;
  keys(prefix: string): string[];
  /** Tries the refused writes again. */
  flush(): void;
  onWriteRefused(listener: () => void): Unsubscribe;
}
