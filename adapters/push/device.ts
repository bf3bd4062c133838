import * as z from '../../src/types/zod.shaken';
import {
  alertPrefsSchema,
  collectionSchema,
  deviceSchema,
  type AlertPrefs,
  type Collection,
  type Shown,
} from '../../src/types/alerts';
import type { Result } from '../../src/types/http';
import type { LocalStore } from '../../src/types/store';
import { isUnauthorised } from '../../src/utils/result';
import type { Http } from '../http';

/** This phone as the backend knows it. */
export interface Device {
  register(): Promise<string | undefined>;
  isRegistered(): boolean;
  /** The preferences that the backend holds: null for none, and undefined while an answer is missing. */
  accepted(): AlertPrefs | null | undefined;
  sendPrefs(prefs: AlertPrefs | null): Promise<boolean>;
  collect(utcOffsetMinutes: number): Promise<Result<Collection>>;
  confirm(shown: Shown): Promise<boolean>;
}

const registrationSchema = z.object({ token: z.string(), accepted: z.nullish(alertPrefsSchema) });

/** The token stays out of backups: two phones that shared one would each take the other's alerts. */
export function createDevice(http: Http, vault: LocalStore): Device {
  const registration = (): z.infer<typeof registrationSchema> | undefined =>
    vault.read('device', registrationSchema);

  async function register(): Promise<string | undefined> {
    if (!registration()) {
      const result = await http.send('POST', '/devices', { schema: deviceSchema });
      if (result.ok && !registration()) vault.write('device', { token: result.data.token, accepted: null });
    }
    return registration()?.token;
  }

  async function asDevice<T>(request: (token: string) => Promise<Result<T>>): Promise<Result<T>> {
    const token = await register();
    if (!token) return { ok: false, problem: 'unreachable' };
    const result = await request(token);
    if (isUnauthorised(result)) vault.remove('device');
    return result;
  }

  async function sendPrefs(token: string, prefs: AlertPrefs | null): Promise<Result> {
    // If the answer is lost, the backend may hold either value, so the next cycle must send again.
    vault.write('device', { token });
    const result = await http.send(prefs ? 'PUT' : 'DELETE', '/devices/alerts', {
      token,
      body: prefs ?? undefined,
    });
    if (result.ok) vault.write('device', { token, accepted: prefs });
    return result;
  }

  return {
    register,
    isRegistered: () => registration() !== undefined,
    accepted: () => (registration() ?? { accepted: null }).accepted,
    sendPrefs: async (prefs) => (await asDevice((token) => sendPrefs(token, prefs))).ok,
    collect: (utcOffsetMinutes) =>
      asDevice((token) =>
        http.send('POST', '/devices/collect', {
          token,
          body: { utcOffsetMinutes },
          schema: collectionSchema,
        }),
      ),
    confirm: async (body) =>
      (await asDevice((token) => http.send('POST', '/devices/shown', { token, body }))).ok,
  };
}
