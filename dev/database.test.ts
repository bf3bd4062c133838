import { once } from 'node:events';
import { createServer } from 'node:net';
import { Client } from 'pg';
import { startTestBackend } from '../test/support/backend';
import { createThrowAwayDatabase, ensureDevDatabase } from './database';

const { DATABASE_URL = '' } = process.env;
afterEach(() => Object.assign(process.env, { DATABASE_URL }));

test('creates the database that DATABASE_URL names, once', async () => {
  const database = await createThrowAwayDatabase();
  await database.drop();
  process.env.DATABASE_URL = database.url;
  try {
    await ensureDevDatabase();
    const client = new Client(await ensureDevDatabase());
    await client.connect();
    const { rows } = await client.query('select current_database() as name').finally(() => client.end());
    expect(rows).toEqual([{ name: database.name }]);
  } finally {
    await database.drop();
  }
});

test('refuses a database that a server is running on', async () => {
  const backend = await startTestBackend();
  process.env.DATABASE_URL = backend.databaseUrl;
  await expect(ensureDevDatabase().finally(backend.close)).rejects.toThrow('A server is running');
});

test('a failure says what was tried and the cure, without the password', async () => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(notPostgres, 'listening');
  const { port } = notPostgres.address();
  process.env.DATABASE_URL = `postgres://mei:hunter2@127.0.0.1:${port}/kiteday_dev`;
  const { message } = await ensureDevDatabase().catch((error) => error);
  notPostgres.close();

  expect(message).toContain(`Tried 127.0.0.1, port ${port}, database "kiteday_dev", as "mei".`);
  expect(message).toMatch(/DATABASE_URL=.*\n.*createuser --createdb mei/);
  expect(message).not.toContain('hunter2');
});
