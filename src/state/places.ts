import * as z from '../types/zod.shaken';
import type { Services } from '../types/services';
import { HOUR } from '../utils/time';
import { airOf } from './air';
import { catalogueOf } from './catalogue';
import { extrasOf } from './extras';
import { toastOf } from './toast';

const CHECK_EVERY = 6 * HOUR;

async function download(services: Services): Promise<boolean> {
  const results = await Promise.all([catalogueOf(services).refresh(), extrasOf(services).refreshCovers()]);
  const ok = results.every(Boolean);
  if (ok) services.store.write('placesCheckedAt', services.clock.now());
  return ok;
}

/** Brings an editor's corrections to people who never pull to refresh. */
export async function refreshPlacesIfDue(services: Services): Promise<void> {
  const checkedAt = services.store.read('placesCheckedAt', z.number()) ?? 0;
  if (Math.abs(services.clock.now() - checkedAt) >= CHECK_EVERY) await download(services);
}

/** Pulling the list reloads the catalogue, its photos and the air. */
export async function refreshPlaces(services: Services): Promise<void> {
  const [places, air] = await Promise.all([download(services), airOf(services).refreshQuietly()]);
  if (!air || !places) toastOf(services).show(air ? 'places.refreshFailed' : 'air.refreshFailed');
}
