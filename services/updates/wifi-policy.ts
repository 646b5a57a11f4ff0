import type { UpdateContext } from './update-context';

/** True if Wi-Fi only is on and there is no Wi-Fi: downloads wait instead of starting. */
export function isWifiMissing({ preferences, connectivity }: UpdateContext): boolean {
  const { wifiOnly } = preferences.store.getState();
  return wifiOnly && connectivity.store.getState().connection !== 'wifi';
}

/** True if a request would now use mobile data although Wi-Fi only is on. */
export function isOnForbiddenMobileData({ preferences, connectivity }: UpdateContext): boolean {
  const { wifiOnly } = preferences.store.getState();
  return wifiOnly && connectivity.store.getState().connection === 'cellular';
}
