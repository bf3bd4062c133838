import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { slugSchema } from '../types/common';
import { favouriteSchema, MAX_FAVOURITES, type Favourite } from '../types/favourite';
import { mergeFavourites } from '../utils/merge';
import { nextStamp } from '../utils/stamp';
import { perApp, useServices } from './services';
import { sessionOf } from './session';
import { toastOf } from './toast';

const GUEST = 'guest';
const LONG_AGO = new Date(0).toISOString();

/**
 * One record for each favourite, filed under its owner: an account or the guest. Signing out leaves an
 * account's rows where they are, unsent edits included, for when it returns.
 */
export const favouritesOf = perApp((services) => {
  const { store, clock } = services;
  const session = sessionOf(services).state;
  const owner = (): string => session.getState()?.user.id ?? GUEST;
  const prefix = (ownerId: string): string => `favourite/${ownerId}/`;

  function rowsOf(ownerId: string): Favourite[] {
    return store.keys(prefix(ownerId)).flatMap((key) => {
      const venueId = key.slice(prefix(ownerId).length);
      if (!slugSchema.safeParse(venueId).success) return [];
      // A damaged row's key still names its venue. It counts as saved, until the account says otherwise.
      return (
        store.read(key, favouriteSchema) ?? {
          venueId,
          deleted: false,
          addedAt: LONG_AGO,
          updatedAt: LONG_AGO,
        }
      );
    });
  }

  function mergeInto(ownerId: string, held: Favourite[], incoming: Favourite[]): Favourite[] {
    const unchanged = new Set(held);
    const merged = mergeFavourites(held, incoming);
    for (const row of merged) if (!unchanged.has(row)) store.write(prefix(ownerId) + row.venueId, row);
    return merged;
  }

  /** `edits` counts the user's own changes, which is what starts a sync. */
  const state = createStore(() => ({ rows: rowsOf(owner()), edits: 0 }));
  session.subscribe(() => state.setState({ rows: rowsOf(owner()) }));

  return {
    state,
    toggle: (venueId: string): void => {
      const { rows, edits } = state.getState();
      const held = rows.find((row) => row.venueId === venueId);
      if (!held && rows.length >= MAX_FAVOURITES) return toastOf(services).show('favourites.full');

      const removing = held !== undefined && !held.deleted;
      if (removing && owner() === GUEST) {
        // A guest's removal leaves no trace, or it would remove the place from the next account to sign in.
        store.remove(prefix(GUEST) + venueId);
        return state.setState({ rows: rows.filter((row) => row !== held) });
      }
      const updatedAt = nextStamp(clock.now(), held?.updatedAt);
      const row = { venueId, addedAt: removing ? held.addedAt : updatedAt, deleted: removing, updatedAt };
      state.setState({ rows: mergeInto(owner(), rows, [row]), edits: edits + 1 });
    },
    merge: (theirs: Favourite[]): void =>
      state.setState(({ rows }) => ({ rows: mergeInto(owner(), rows, theirs) })),
    moveGuestRowsTo: (userId: string): void => {
      mergeInto(userId, rowsOf(userId), rowsOf(GUEST));
      for (const key of store.keys(prefix(GUEST))) store.remove(key);
    },
    copyToGuest: (userId: string): void => {
      const saved = rowsOf(userId).filter((row) => !row.deleted);
      mergeInto(GUEST, rowsOf(GUEST), saved);
      state.setState({ rows: rowsOf(owner()) });
    },
    discard: (userId: string): void => store.keys(prefix(userId)).forEach((key) => store.remove(key)),
  };
});

/** Whether a venue is saved, and the way to change that. */
export function useFavourite(venueId: string): [boolean, () => void] {
  const { state, toggle } = favouritesOf(useServices());
  const saved = useStore(state, ({ rows }) => rows.some((row) => row.venueId === venueId && !row.deleted));
  return [saved, () => toggle(venueId)];
}

/** The saved venues' ids, latest first. */
export function useSavedIds(): string[] {
  const rows = useStore(favouritesOf(useServices()).state, (state) => state.rows);
  return useMemo(
    () =>
      rows
        .filter((row) => !row.deleted)
        .sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt))
        .map((row) => row.venueId),
    [rows],
  );
}
