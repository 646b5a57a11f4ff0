import type { StoreApi } from 'zustand/vanilla';

import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import { createServices } from '@/services/create-services';
import type { Dependencies } from '@/types/dependencies.types';
import type { CommunityStatus } from '@/types/updates.types';
import { getCommunityStatus } from '@/utils/community/community-status';

import { copyDataDirectory } from './data-directory';
import { createTestApp, type TestApp, type TestAppOptions } from './test-app';

const { dovidRosenfeld, adlerFamily, leahFeldheim } = FEATURED_LISTINGS;
const RESIDENTS = [dovidRosenfeld, adlerFamily, leahFeldheim];
const CALLER_NUMBER = '+18455550142';

/** What a user sees of Monsey's directory. */
interface DirectoryView {
  searchResults: string[];
  favourites: string[];
  callerName: string | undefined;
}

function getResidentName(index: number, label: string): string {
  return `Resident ${index} ${label}`;
}

/** The view of a phone that has all of the version published with `label`, and nothing else. */
export function getExpectedView(label: string): DirectoryView {
  return {
    searchResults: RESIDENTS.map((_, index) => getResidentName(index, label)),
    favourites: [getResidentName(0, label)],
    callerName: getResidentName(0, label),
  };
}

/** Publishes a version of Monsey in which every name ends with `label`. */
export function publishMonsey({ backend }: TestApp, label: string, dataVersion?: number): void {
  const listings = RESIDENTS.map((listing, index) => ({
    ...listing,
    displayName: getResidentName(index, label),
    updatedVersion: 1,
  }));
  backend.publishVersion('monsey', listings, dataVersion ? { dataVersion } : {});
}

export async function readView({ services, phone }: TestApp): Promise<DirectoryView> {
  const { listings, favourites } = services;
  const searchResult = await listings.searchListings({ text: 'resident', kind: 'residential' });
  await favourites.loadFavourites();
  const favouriteListings = await listings.getListingsByIds(favourites.store.getState().listingIds);
  phone.telecom.ring(CALLER_NUMBER);
  const { calls } = await phone.telecom.getTelecomState();
  phone.telecom.hangUpRemotely();
  await phone.telecom.closeCallScreen();
  return {
    searchResults: searchResult.listings.map(({ displayName }) => displayName),
    favourites: favouriteListings.map(({ displayName }) => displayName),
    callerName: calls[0]?.caller?.name,
  };
}

export function getStatus({ services }: TestApp, communityId = 'monsey'): CommunityStatus {
  const { directory, updates } = services;
  return getCommunityStatus(communityId, directory.store.getState(), updates.store.getState());
}

/** Installs the version of Monsey labelled `old`, stars its first listing and clears the requests. */
export async function createInstalledApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await createTestApp(options);
  publishMonsey(app, 'old');
  await app.services.updates.checkForUpdates();
  await app.services.favourites.setFavourite(dovidRosenfeld.id, true);
  app.backend.store.setState({ requests: [] });
  return app;
}

/** Returns a new process on the same phone, as if the one of `app` were killed now. */
export function relaunchApp(
  app: TestApp,
  changeDependencies: (dependencies: Dependencies) => Dependencies = (dependencies) => dependencies,
): TestApp {
  const databaseDirectory = copyDataDirectory(app.databaseDirectory);
  const dependencies = {
    ...app.services.device,
    ...app.phone,
    sqlite: createNodeSqlite(databaseDirectory),
  };
  return { ...app, databaseDirectory, services: createServices(changeDependencies(dependencies)) };
}

export function waitForState<State>(
  store: StoreApi<State>,
  isReached: (state: State) => boolean,
): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState(): void {
      if (!isReached(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

/** Waits for an update that the app starts by itself. */
export async function readViewAfterUpdate(app: TestApp): Promise<DirectoryView> {
  const { store } = app.services.updates;
  await waitForState(store, () => getStatus(app).phase === 'installing');
  const { batchCount } = store.getState();
  await waitForState(store, (state) => state.batchCount > batchCount);
  return readView(app);
}

/** Resolves once a download has received the half of its file that the `stall` mode sends. */
export function waitForStall({ services }: TestApp): Promise<void> {
  return waitForState(services.updates.store, ({ downloads }) =>
    downloads.some(({ state }) => state.phase === 'downloading' && state.fraction >= 0.5),
  );
}
