import { rm, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { buildHermesBundle } from './hermesBundle';
import { checkBackendAddress, checkSources } from './releaseChecks';

async function main(): Promise<void> {
  checkBackendAddress(process.env.EXPO_PUBLIC_API_URL as string | undefined);
  for (const platform of ['ios', 'android'] as const) {
    const outDir = join(__dirname, '../build', platform);
    await rm(outDir, { recursive: true, force: true });
    const { bytecodePath, sources } = await buildHermesBundle({ platform, entry: 'index.ts', outDir });
    checkSources(sources);
    const { size } = await stat(bytecodePath);
    console.log(`${relative('.', bytecodePath)}: ${Math.round(size / 1000)} kB from ${sources.length} files`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
