import { createStore, useStore } from 'zustand';
import { MINUTE } from '../utils/time';
import { perApp, useServices } from './services';

/** The time that screens draw with. It moves each minute, on foreground and after each refresh. */
export const nowOf = perApp(({ clock }) => {
  const state = createStore(() => clock.now());
  const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);
  // Nothing on screen shows seconds, so a tick within the same minute redraws nothing.
  const tick = (): void =>
    state.setState((shown) => (minuteOf(shown) === minuteOf(clock.now()) ? shown : clock.now()));
  return { state, tick };
});

export function useNow(): number {
  return useStore(nowOf(useServices()).state);
}
