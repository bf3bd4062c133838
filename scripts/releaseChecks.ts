import * as z from 'zod/mini';

const httpsAddress = z.url().check(z.startsWith('https://'));

export function checkBackendAddress(address: string | undefined): void {
  if (httpsAddress.safeParse(address).success) return;
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the backend's https address, such as https://api.example.com: a release " +
      `build cannot use http. It is ${address ? `"${address}"` : 'not set'}.`,
  );
}

/** `sources` are relative to the project. */
export function checkSources(sources: string[]): void {
  const strays = sources.filter((source) => /^(dev|test)\//.test(source));
  if (strays.length > 0)
    throw new Error(`A release must hold nothing from dev/ or test/:\n${strays.join('\n')}`);
}
