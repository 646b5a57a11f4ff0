import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DownloadNeeded } from '@/components/modules/communities/download-needed';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import { useDialPadResult } from '@/hooks/dial-pad/use-dial-pad-result';
import type { CommunityFilterState } from '@/hooks/use-community-filter';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/hooks/use-theme';
import type { DialPadMatch, DialPadResult } from '@/types/dial-pad.types';

import { DirectoryFailureBanner } from './directory-failure-banner';
import { MatchRow } from './match-row';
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
}

/** Memoized, so that a key press renders the rows once: when its result arrives. */
const ResultList = memo(function ResultList({ result, filter }: ResultListProps): ReactNode {
  const { digits, matches, directoryStatus } = result;
  const { t } = useTranslation();
  const { dialPad } = useServices();
  const { isCompact } = useTheme();
  const listRef = useRef<FlashListRef<DialPadMatch>>(null);
  const fillNumber = useCallback(
    (match: DialPadMatch) => dialPad.replaceNumber(match.number),
    [dialPad],
  );
  const summary = <MatchSummary result={result} filter={filter} />;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [digits]);

  return (
    <>
      {!isCompact && summary}
      <FlashList
        ref={listRef}
        role="list"
        aria-label={t('dialPad.matchList')}
        data={matches}
        renderItem={({ item }) => <MatchRow match={item} digits={digits} onPress={fillNumber} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          <>
            {isCompact && summary}
            {matches.length === 0 && <PartyOptions />}
            <DirectoryNote filter={filter} hasFailed={directoryStatus === 'failed'} />
          </>
        }
      />
    </>
  );
});

interface MatchListProps {
  searchNumber: string;
  filter: CommunityFilterState;
}

export function MatchList({ searchNumber, filter }: MatchListProps): ReactNode {
  const result = useDialPadResult(searchNumber, filter.communityIds);
  return result && <ResultList result={result} filter={filter} />;
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.xs } });
