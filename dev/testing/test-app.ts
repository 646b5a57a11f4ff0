import { simulateNetwork } from '@/dev/backend/simulate-network';
import { createFakeBackend, type FakeBackend } from '@/dev/fakeBackend';
import { SEED_COMMUNITIES } from '@/dev/seed/communities';
import { FEATURED_LISTINGS } from '@/dev/seed/featured-listings';
import { createFakePhone, grantFullAccess, type FakePhone } from '@/dev/stand-ins/fake-phone';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import { createServices, type Services } from '@/services/create-services';
import { PREFERENCES_KEY } from '@/services/preferences.service';
import type { Dependencies } from '@/types/dependencies.types';
import type { Preferences } from '@/types/preferences.types';

import { createDataDirectory } from './data-directory';

export interface TestApp {
  phone: FakePhone;
  backend: FakeBackend;
  services: Services;
  /** Holds the SQLite files. */
  databaseDirectory: string;
}

export interface TestAppOptions {
  /** Starts before onboarding, without the role or any permission. */
  isFreshInstall?: boolean;
  preferences?: Partial<Preferences>;
  dependencies?: Partial<Dependencies>;
}

function publishFeaturedListings(backend: FakeBackend): void {
  for (const { id, name, hebrewName, region, countryCode, lat, lng } of SEED_COMMUNITIES) {
    const listings = Object.values(FEATURED_LISTINGS).flatMap(({ communityId, ...listing }) =>
      communityId === id ? [{ ...listing, updatedVersion: 1 }] : [],
    );
    if (listings.length === 0) continue;
    backend.publishVersion(id, listings, { name, hebrewName, region, countryCode, lat, lng });
  }
}

/**
 * Creates the real services, not yet started, on stand-ins and real SQLite files. By default the
 * user has finished onboarding and selected Monsey, and the backend serves the featured listings.
 */
export async function createTestApp({
  isFreshInstall = false,
  preferences,
  dependencies,
}: TestAppOptions = {}): Promise<TestApp> {
  const phone = createFakePhone();
  if (!isFreshInstall) grantFullAccess(phone);
  const backend = simulateNetwork(createFakeBackend(), phone.network);
  publishFeaturedListings(backend);

  const storedPreferences = {
    ...(!isFreshInstall && { isOnboardingComplete: true, communities: ['monsey'] }),
    ...preferences,
  };
  const databaseDirectory = createDataDirectory();
  const services = createServices({
    ...phone,
    backend,
    keyValueStorage: createMemoryStorage({ [PREFERENCES_KEY]: JSON.stringify(storedPreferences) }),
    sqlite: createNodeSqlite(databaseDirectory),
    ...dependencies,
  });
  await services.preferences.loadPreferences();
  return { phone, backend, services, databaseDirectory };
}
