import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { Gutter } from '@/components/ui/gutter';
import { SIZES, SPACING } from '@/config/theme';
import { useDialPadResult } from '@/hooks/dial-pad/use-dial-pad-result';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useTheme } from '@/hooks/use-theme';
import type { DialPadResult } from '@/types/dial-pad.types';

import { DirectoryFailureBanner } from './directory-failure-banner';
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

interface ResultListProps {
  result: DialPadResult;
  filter: CommunityFilterState;
  height: number;
}

/** Memoized, so that a key press renders the rows once: when its result arrives. */
const ResultList = memo(function ResultList({
  result,
  filter,
  height,
}: ResultListProps): ReactNode {
  const { isCompact } = useTheme();
  const summary = <MatchSummary result={result} filter={filter} />;

  return (
    <>
      {!isCompact && summary}
      <MatchRows
        result={result}
        height={isCompact ? height : height - SIZES.touchTarget}
        footer={
          <>
            {isCompact && summary}
            {result.matches.length === 0 && <PartyOptions />}
            <DirectoryNote filter={filter} hasFailed={result.directoryStatus === 'failed'} />
          </>
        }
      />
    </>
  );
});

interface MatchListProps extends Omit<ResultListProps, 'result'> {
  searchNumber: string;
}

export function MatchList({ searchNumber, ...props }: MatchListProps): ReactNode {
  const result = useDialPadResult(searchNumber, props.filter.communityIds);
  return result && <ResultList result={result} {...props} />;
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.xs } });
