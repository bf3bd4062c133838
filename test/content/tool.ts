import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

const ROOT = resolve(__dirname, '../..');

/** An editor's own folder, outside the project, and the real command run from it. */
export function editorsDesk() {
  const folder = mkdtempSync(join(tmpdir(), 'kiteday editor '));
  afterAll(() => rmSync(folder, { recursive: true }));

  return {
    save(name: string, content: unknown) {
      const raw = typeof content === 'string' || Buffer.isBuffer(content);
      mkdirSync(dirname(join(folder, name)), { recursive: true });
      writeFileSync(join(folder, name), raw ? content : JSON.stringify(content, null, 2));
      return name;
    },
    run: (args: string[], databaseUrl = '') =>
      new Promise<{ ok: boolean; output: string }>((done) =>
        execFile(
          'npm',
          ['run', '--silent', '--prefix', ROOT, 'content', '--', ...args],
          { cwd: folder, env: { ...process.env, DATABASE_URL: databaseUrl } },
          (error, stdout, stderr) => done({ ok: !error, output: (stdout + stderr).trim() }),
        ),
      ),
  };
}

export const refusal = (words: string) => ({ ok: false, output: expect.stringContaining(words) });

export const venue = (id: string, changes = {}) => ({
  id,
  names: { en: 'Story Corner', zh: '故事角' },
  description: { en: 'A made-up library for tests.' },
  category: 'library',
  setting: 'indoor',
  regionId: 'central',
  lat: 1.35,
  lng: 103.8488,
  address: '1 Test Road',
  ageMin: 0,
  ageMax: 12,
  costTier: 'free',
  costNote: { en: 'Free.' },
  hours: [{ day: 1, open: '10:00', close: '18:00' }],
  placeRef: id,
  sources: [{ title: 'Notice on the door', date: '2026-12', supports: ['hours'] }],
  ...changes,
});

export const catalogue = (venues: unknown[], changes = {}) => ({
  version: 1,
  holidays: [],
  venues,
  ...changes,
});

export const fromNotepad = (value: unknown) =>
  `\uFEFF${JSON.stringify(value, null, 2).replaceAll('\n', '\r\n')}`;
