import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, DeviceLocale, Unsubscribe } from '@/types/device.types';
import type { ParsingRegions } from '@/types/phone.types';
import type { TelecomModule } from '@/types/telecom.types';
import { getMatchNumbers } from '@/utils/phone/match-number';
import { runDetached } from '@/utils/report-error';

import type { DirectoryService, DirectoryState } from './directory/directory.service';

export interface RegionsService {
  /** Changes only when a region does. */
  store: StoreApi<ParsingRegions>;
  /** The first device region: the country that the phone is in, if that is known. */
  getHomeRegion(): string | null;
  /** Cached. `firstRegion`, such as the country in which a call was logged, is tried first. */
  getMatchNumbers(number: string, firstRegion?: string | null): string[];
  /** Follows the installed communities, and rereads the device's regions on each foreground. */
  start(): Unsubscribe;
}

interface RegionsServiceOptions {
  telecom: Pick<TelecomModule, 'getParsingRegions'>;
  locale: DeviceLocale;
  lifecycle: AppLifecycle;
  directory: Pick<DirectoryService, 'store'>;
}

export function getInstalledCountries({ communities, subscriptions }: DirectoryState): string[] {
  const countries = communities
    .filter(({ id }) => subscriptions[id]?.installedSha256)
    .map(({ countryCode }) => countryCode);
  return [...new Set(countries)].sort();
}

export function createRegionsService({
  telecom,
  locale,
  lifecycle,
  directory,
}: RegionsServiceOptions): RegionsService {
  const localeRegion = locale.getRegion();
  const store = createStore<ParsingRegions>(() => ({
    deviceRegions: localeRegion ? [localeRegion] : [],
    installedCountries: [],
  }));
  const matchNumberCache = new Map<string, string[]>();

  function setRegions(key: keyof ParsingRegions, regions: string[]): void {
    if (shallow(store.getState()[key], regions)) return;
    matchNumberCache.clear();
    store.setState({ [key]: regions });
  }

  function getCachedMatchNumbers(number: string, firstRegion: string | null = null): string[] {
    const cacheKey = `${firstRegion}:${number}`;
    let matchNumbers = matchNumberCache.get(cacheKey);
    if (!matchNumbers) {
      const { deviceRegions, installedCountries } = store.getState();
      matchNumbers = getMatchNumbers(number, {
        deviceRegions: firstRegion ? [...new Set([firstRegion, ...deviceRegions])] : deviceRegions,
        installedCountries,
      });
      matchNumberCache.set(cacheKey, matchNumbers);
    }
    return matchNumbers;
  }

  async function readDeviceRegions(): Promise<void> {
    const deviceRegions = await telecom.getParsingRegions();
    if (deviceRegions.length > 0) setRegions('deviceRegions', deviceRegions);
  }

  function readInstalledCountries(): void {
    setRegions('installedCountries', getInstalledCountries(directory.store.getState()));
  }

  function start(): Unsubscribe {
    runDetached('read parsing regions', readDeviceRegions());
    readInstalledCountries();
    const unsubscribeDirectory = directory.store.subscribe(readInstalledCountries);
    const unsubscribeLifecycle = lifecycle.addListener((isForeground) => {
      if (isForeground) runDetached('read parsing regions', readDeviceRegions());
    });
    return () => {
      unsubscribeDirectory();
      unsubscribeLifecycle();
    };
  }

  return {
    store,
    getHomeRegion: () => store.getState().deviceRegions[0] ?? null,
    getMatchNumbers: getCachedMatchNumbers,
    start,
  };
}
