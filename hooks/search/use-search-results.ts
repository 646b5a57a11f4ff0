import { useMemo } from 'react';

import { useContactsRevision } from '@/hooks/use-contacts-revision';
import { useDirectoryRevision } from '@/hooks/use-directory-state';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { SearchRequest } from '@/types/directory.types';
import type { SearchResults } from '@/types/search.types';

interface SearchState {
  /** The previous request's results stay until the next ones arrive, so the list does not flash. */
  results: SearchResults | null;
  /** True until the similar names and the suggestion have arrived too. */
  isLoading: boolean;
  hasFailed: boolean;
  retry(): void;
}

/** The second query starts only after the exact matches have rendered, so it cannot delay them. */
export function useSearchResults(request: SearchRequest | null): SearchState {
  const { search } = useServices();
  const revision = `${useDirectoryRevision()}:${useContactsRevision()}`;

  const loadExact = useMemo(
    () => request && (async () => ({ request, matches: await search.findExactMatches(request) })),
    [search, request],
  );
  const exactQuery = useQuery('search', loadExact, revision);
  const exact = exactQuery.data;

  const loadFurther = useMemo(() => {
    if (!exact || exact.matches.hasDirectoryFailed) return null;
    return async () => ({
      exact,
      ...(await search.findFurtherMatches(exact.request, exact.matches)),
    });
  }, [search, exact]);
  const furtherQuery = useQuery('find similar names', loadFurther);
  const further = furtherQuery.data?.exact === exact ? furtherQuery.data : null;

  const results = useMemo(
    () =>
      exact && {
        text: exact.request.text,
        exact: exact.matches,
        similar: further?.similar ?? null,
        suggestion: further?.suggestion ?? null,
      },
    [exact, further],
  );

  return {
    results,
    isLoading: exactQuery.isLoading || furtherQuery.isLoading,
    hasFailed:
      exactQuery.hasFailed || furtherQuery.hasFailed || !!exact?.matches.hasDirectoryFailed,
    retry: exactQuery.retry,
  };
}
