import { readFile, stat } from 'node:fs/promises';

const MEGABYTE = 1024 * 1024;

/** Refuses a file over the limit before reading any of it. */
export async function readWithin(file: string, megabytes: number): Promise<Buffer> {
  const stats = await stat(file).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${file} does not exist`) : error;
  });
  if (!stats.isFile()) throw new Error(`${file} is not a file`);
  if (stats.size > megabytes * MEGABYTE) throw new Error(`${file} is over the limit of ${megabytes} MB`);
  return readFile(file);
}
