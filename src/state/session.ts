import { createStore } from 'zustand';
import { sessionSchema, type Session } from '../types/account';
import { perApp } from './services';

/** Who is signed in. The token is kept in the vault, apart from everything that is synced or backed up. */
export const sessionOf = perApp(({ vault }) => {
  const state = createStore<Session | null>(() => vault.read('session', sessionSchema) ?? null);
  return {
    state,
    set: (session: Session | null): void => {
      if (session) vault.write('session', session);
      else vault.remove('session');
      state.setState(session, true);
    },
  };
});
