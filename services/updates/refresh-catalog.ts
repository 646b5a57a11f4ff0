import type { Community } from '@/types/directory.types';

import type { UpdateContext } from './update-context';
import { classifyUpdateError } from './update-error';

/** Fetches and saves the published communities. Sets `catalogFailure` before it rejects. */
export async function refreshCatalog(context: UpdateContext): Promise<Community[]> {
  const { backend, directory, connectivity, store } = context;
  store.setState((state) => ({ catalogRequestCount: state.catalogRequestCount + 1 }));
  try {
    const communities = await backend.listCommunities();
    await directory.saveCommunities(communities);
    store.setState({ catalogFailure: null });
    return communities;
  } catch (error) {
    store.setState({ catalogFailure: await classifyUpdateError(error, connectivity) });
    throw error;
  } finally {
    store.setState((state) => ({ catalogRequestCount: state.catalogRequestCount - 1 }));
  }
}
