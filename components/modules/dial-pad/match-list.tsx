import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { Gutter } from '@/components/ui/gutter';
import { SIZES, SPACING } from '@/config/theme';
import { useDialPadResult } from '@/hooks/dial-pad/use-dial-pad-result';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useTheme } from '@/hooks/use-theme';

import { DirectoryFailureBanner } from './directory-failure-banner';
import { HideableView } from './hideable-view';
import { MatchRows } from './match-rows';
import { MatchSummary } from './match-summary';
import { PartyOptions } from './number-options';

interface DirectoryNoteProps {
  filter: CommunityFilterState;
  hasFailed: boolean;
}

/** Says which listings the search could not include. */
const DirectoryNote = memo(function DirectoryNote({
  filter,
  hasFailed,
}: DirectoryNoteProps): ReactNode {
  return (
    <Gutter style={styles.note}>
      {hasFailed ? (
        <DirectoryFailureBanner />
      ) : (
        <DownloadNeeded scope="all" communityIds={filter.communityIds} />
      )}
    </Gutter>
  );
});

interface MatchListProps {
  filter: CommunityFilterState;
  height: number;
}

/** The matches of the typed number. Hidden for a service code, which has none. */
export function MatchList({ filter, height }: MatchListProps): ReactNode {
  const { isCompact } = useTheme();
  const result = useDialPadResult(filter.communityIds);
  const hasSearchNumber = result.searchNumber !== '';
  const summary = <MatchSummary result={result} filter={filter} />;
  const footer = (
    <>
      {isCompact && summary}
      {result.matches.length === 0 && result.directoryStatus !== 'pending' && <PartyOptions />}
      <DirectoryNote filter={filter} hasFailed={result.directoryStatus === 'failed'} />
    </>
  );

  return (
    <HideableView isHidden={!hasSearchNumber}>
      {!isCompact && summary}
      <MatchRows
        result={result}
        height={isCompact ? height : height - SIZES.touchTarget}
        footer={hasSearchNumber && footer}
      />
    </HideableView>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.xs } });
