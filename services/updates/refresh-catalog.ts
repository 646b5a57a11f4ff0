import type { Community } from '@/types/directory.types';

import type { UpdateContext } from './update-context';

/** Fetches the published communities and saves them in the directory. */
export async function refreshCatalog({ backend, directory }: UpdateContext): Promise<Community[]> {
  const communities = await backend.listCommunities();
  await directory.saveCommunities(communities);
  return communities;
}
