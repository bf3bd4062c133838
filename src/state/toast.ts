import { createStore, useStore } from 'zustand';
import type { TextKey } from '../types/language';
import { perApp, useServices } from './services';

interface Toast {
  /** Grows with each toast, so a repeated message shows for its full time. */
  id: number;
  message?: TextKey;
}

export const toastOf = perApp(() => {
  const state = createStore<Toast>(() => ({ id: 0 }));
  return {
    state,
    show: (message: TextKey): void => state.setState(({ id }) => ({ id: id + 1, message })),
    hide: (): void => state.setState({ message: undefined }),
  };
});

export function useToast(): Toast {
  return useStore(toastOf(useServices()).state);
}
