import * as z from '../types/zod.shaken';
import { createStore, useStore } from 'zustand';
import { CODE_MINUTES, RESEND_SECONDS } from '../types/account';
import type { Result } from '../types/http';
import { MINUTE, SECOND } from '../utils/time';
import { perApp, useServices } from './services';
import { sessionOf } from './session';
import { settingsOf } from './settings';

const sentCodeSchema = z.object({
  email: z.string(),
  sentAt: z.number(),
  /** When the backend will send another. */
  resendAt: z.number(),
  /** An earlier e-mail went to the same address, and its code no longer works. */
  replacesEarlier: z.boolean(),
  /** False once the user has gone back to change the address. */
  awaited: z.boolean(),
});
export type SentCode = z.infer<typeof sentCodeSchema>;

/** The code on its way. It is stored, because the phone may close the app while the user reads their mail. */
export const signInCodeOf = perApp((services) => {
  const { vault, clock } = services;
  const isLive = (sent: SentCode): boolean => clock.now() - sent.sentAt < CODE_MINUTES * MINUTE;
  const state = createStore<SentCode | null>(() => {
    const stored = vault.read('sentCode', sentCodeSchema);
    if (stored && isLive(stored)) return stored;
    vault.remove('sentCode');
    return null;
  });
  state.subscribe((sent) => (sent ? vault.write('sentCode', sent) : vault.remove('sentCode')));
  sessionOf(services).state.subscribe(() => state.setState(null));

  return {
    state,
    changeAddress: (): void => state.setState({ awaited: false }),
    request: async (email: string): Promise<Result> => {
      const result = await services.account.requestCode(email, settingsOf(services).current().language);
      const earlier = state.getState()?.email === email ? state.getState() : null;
      const now = clock.now();
      if (result.ok) {
        state.setState({
          email,
          sentAt: now,
          resendAt: now + RESEND_SECONDS * SECOND,
          replacesEarlier: earlier !== null,
          awaited: true,
        });
      } else if (result.problem === 'refused' && result.status === 429 && earlier && isLive(earlier)) {
        // Too soon for another, but the one already sent still works.
        state.setState({
          awaited: true,
          resendAt: now + (result.retryAfterSeconds ?? RESEND_SECONDS) * SECOND,
        });
      }
      return result;
    },
  };
});

export function useSignInCode(): ReturnType<typeof signInCodeOf> {
  return signInCodeOf(useServices());
}

export function useSentCode(): SentCode | null {
  return useStore(useSignInCode().state);
}
