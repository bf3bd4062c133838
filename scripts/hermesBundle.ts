import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '..');

/** As Xcode and Gradle name them. */
const BUNDLE_NAMES = { ios: 'main.jsbundle', android: 'index.android.bundle' };

interface BundleRequest {
  platform: keyof typeof BUNDLE_NAMES;
  /** Both are absolute, or relative to the project. Metro finds an entry only inside the project. */
  entry: string;
  outDir: string;
}

export interface HermesBundle {
  bytecodePath: string;
  sourceMapPath: string;
  /** Every file in the bundle, relative to the project. */
  sources: string[];
}

/** npm may nest a package under the one that depends on it. */
function resolveFrom(parent: string, request: string): string {
  return createRequire(require.resolve(`${parent}/package.json`)).resolve(request);
}

function hermesCompiler(): string {
  const binaries: Partial<Record<string, string>> = {
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const home = dirname(resolveFrom('react-native', 'hermes-compiler/package.json'));
  return join(home, 'hermesc', binaries[process.platform] ?? 'linux64-bin/hermesc');
}

/** The three steps of a native release build: Metro, the Hermes compiler, and one source map for both. */
export async function buildHermesBundle({ platform, entry, outDir }: BundleRequest): Promise<HermesBundle> {
  const out = resolve(ROOT, outDir);
  const bytecodePath = join(out, BUNDLE_NAMES[platform]);
  const sourceMapPath = `${bytecodePath}.map`;
  await mkdir(out, { recursive: true });

  const scratch = await mkdtemp(join(tmpdir(), 'kiteday-bundle-'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const run = (file: string, args: string[]): Promise<unknown> =>
    promisify(execFile)(file, args, { cwd: ROOT, env });
  const script = join(scratch, BUNDLE_NAMES[platform]);

  try {
    await run(process.execPath, [
      resolveFrom('expo', '@expo/cli'),
      'export:embed',
      ...[
        '--platform',
        platform,
        '--entry-file',
        resolve(ROOT, entry),
        '--dev',
        'false',
        '--minify',
        'false',
      ],
      ...['--bundle-output', script, '--sourcemap-output', `${script}.map`, '--assets-dest', out],
    ]);
    await run(hermesCompiler(), [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      script,
    ]);
    const compose = require.resolve('react-native/scripts/compose-source-maps.js');
    await run(process.execPath, [compose, `${script}.map`, sourceMapPath, '-o', sourceMapPath]);

    // Metro's map, because the composed one leaves out files that have no code of their own, such as JSON.
    const { sources } = JSON.parse(await readFile(`${script}.map`, 'utf8')) as { sources: string[] };
    return { bytecodePath, sourceMapPath, sources: sources.map((source) => source.replace(/^\//, '')) };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
