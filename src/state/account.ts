import * as z from '../types/zod.shaken';
import { createStore, useStore } from 'zustand';
import type { Session } from '../types/account';
import type { Result } from '../types/http';
import { isUnauthorised } from '../utils/result';
import { favouritesOf } from './favourites';
import { perApp, useServices } from './services';
import { sessionOf } from './session';
import { settingsOf } from './settings';

export const accountOf = perApp((services) => {
  const { store, account: api } = services;
  const session = sessionOf(services);
  const favourites = favouritesOf(services);
  /** The sign-in ended without the user asking, which the Account screen explains. */
  const lapsed = createStore(() => store.read('signInLapsed', z.boolean()) ?? false);
  lapsed.subscribe((value) => store.write('signInLapsed', value));

  function becomeGuest(userId: string, keepCopy: boolean): void {
    if (keepCopy) favourites.copyToGuest(userId);
    settingsOf(services).forgetStamps();
    store.remove('signedInAs');
    session.set(null);
  }

  function lapse(userId: string): void {
    becomeGuest(userId, true);
    lapsed.setState(true);
  }

  // A phone restored from a backup has the account's favourites but not its token.
  const lastUserId = store.read('signedInAs', z.string());
  if (lastUserId && !session.state.getState()) lapse(lastUserId);

  return {
    lapsed,
    lapse,
    signIn: async (email: string, code: string): Promise<Result<Session>> => {
      const result = await api.verify(email, code);
      if (result.ok) {
        store.write('signedInAs', result.data.user.id);
        favourites.moveGuestRowsTo(result.data.user.id);
        lapsed.setState(false);
        session.set(result.data);
      }
      return result;
    },
    /** Works offline too: the phone holds the only copy of the token, and forgets it. */
    signOut: async (keepCopy: boolean): Promise<void> => {
      const current = session.state.getState();
      if (!current) return;
      becomeGuest(current.user.id, keepCopy);
      await api.signOut(current.token);
    },
    deleteAccount: async ({ token, user }: Session): Promise<Result> => {
      const result = await api.deleteAccount(token);
      const stillSignedIn = session.state.getState()?.token === token;
      if (result.ok) {
        if (stillSignedIn) becomeGuest(user.id, true);
        favourites.discard(user.id);
        lapsed.setState(false);
      } else if (stillSignedIn && isUnauthorised(result)) {
        lapse(user.id);
      }
      return result;
    },
  };
});

export function useAccount(): ReturnType<typeof accountOf> {
  return accountOf(useServices());
}

export function useSession(): Session | null {
  return useStore(sessionOf(useServices()).state);
}

export function useSignInLapsed(): boolean {
  return useStore(useAccount().lapsed);
}
