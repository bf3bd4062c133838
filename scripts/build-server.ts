import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { engines, scripts, version } from '../package.json';

const root = path.join(__dirname, '..');
const NOT_FOR_THE_SERVER = /^(dev|test|bench)\/|node_modules\/(react|react-native|expo)\//;

/** `npm start`, with its options for Node, as it is run from inside the build. */
export const START = scripts.start.replace('dist/', '');

/**
 * Bundles the server with the libraries that it uses, at the lock file's versions. The result needs no
 * install, which from this package.json would bring React Native along.
 */
export function buildServer(outdir: string): void {
  const { metafile } = buildSync({
    absWorkingDir: root,
    entryPoints: ['server/main.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Node keeps the source in memory. Names are left as they are, so that stack traces stay readable.
    minifyWhitespace: true,
    lineLimit: 200,
    sourcemap: true,
    sourcesContent: false,
    legalComments: 'linked',
    metafile: true,
  });
  const strays = Object.keys(metafile.inputs).filter((input) => NOT_FOR_THE_SERVER.test(input));
  if (strays.length > 0) throw new Error(`The server must not include:\n${strays.join('\n')}`);

  const manifest = {
    name: 'kiteday-server',
    version,
    private: true,
    type: 'commonjs',
    engines,
    scripts: { start: START },
  };
  writeFileSync(path.join(outdir, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

if (require.main === module) {
  const dist = path.join(root, 'dist');
  rmSync(dist, { recursive: true, force: true });
  buildServer(dist);
  console.log('Built dist/main.js');
}
