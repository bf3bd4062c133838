import { requireNativeModule } from 'expo';
import type { GlanceBridge } from '../src/types/glance';

/** Written in Swift and Kotlin, in modules/kiteday-native. */
interface KitedayNative {
  publishGlance(json: string): Promise<void>;
  privateDirectory(): string;
}

const native = requireNativeModule<KitedayNative>('KitedayNative');

export const glanceBridge: GlanceBridge = {
  publish: (snapshot) => native.publishGlance(JSON.stringify(snapshot)),
};

/**
 * The plain path of a directory that backups and phone-to-phone transfers leave out.
 * The background task can read it once the phone has been unlocked after a restart.
 */
export function privateDirectory(): string {
  return native.privateDirectory();
}
