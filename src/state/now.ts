import { createStore, useStore } from 'zustand';
import { perApp, useServices } from './services';

/** The time that screens draw with. It moves each minute, on foreground and after each refresh. */
export const nowOf = perApp(({ clock }) => {
  const state = createStore(() => clock.now());
  return { state, tick: (): void => state.setState(clock.now()) };
});

export function useNow(): number {
  return useStore(nowOf(useServices()).state);
}
