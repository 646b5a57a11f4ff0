import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/config/theme';
import { useClosingRow } from '@/hooks/recents/use-closing-row';
import { useDeleteCalls } from '@/hooks/recents/use-delete-calls';
import type { CallGroup, CallLogFilter, RecentsItem } from '@/types/call-log.types';

import { CallOptions } from './call-options';
import { ClosingGap } from './closing-gap';
import { DayHeader } from './day-header';
import { RecentsRow } from './recents-row';

/** In screen heights, so that a fast scroll never reaches the end of the loaded pages. */
const PRELOAD_DISTANCE = 3;
/** A screen of rows in the first layout pass, instead of two rows in each of five passes. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 10 };

interface RecentsListProps {
  items: RecentsItem[];
  /** A new filter reuses the mounted rows, and scrolls to the top. */
  filter: CallLogFilter;
  onEndReached(): void;
}

export function RecentsList({ items, filter, onEndReached }: RecentsListProps): ReactNode {
  const listRef = useRef<FlashListRef<RecentsItem>>(null);
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const { shownItems, closingKey, closeRow } = useClosingRow(items);
  const [selectedGroup, setSelectedGroup] = useState<CallGroup | null>(null);
  const deleteCalls = useDeleteCalls();

  useLayoutEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
    return () => setRevealedKey(null);
  }, [filter]);

  const deleteGroup = useCallback(
    (group: CallGroup) => {
      setRevealedKey(null);
      closeRow(group.key);
      deleteCalls(group.calls);
    },
    [closeRow, deleteCalls],
  );

  const renderItem = useCallback<ListRenderItem<RecentsItem>>(
    ({ item }) => {
      if (item.type === 'day') return <DayHeader dayStartMs={item.dayStartMs} />;
      if (item.key === closingKey) return <ClosingGap />;
      return (
        <RecentsRow
          group={item}
          isRevealed={item.key === revealedKey}
          onReveal={setRevealedKey}
          onShowOptions={setSelectedGroup}
          onDelete={deleteGroup}
        />
      );
    },
    [closingKey, deleteGroup, revealedKey],
  );

  function closeSheet(): void {
    setSelectedGroup(null);
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={shownItems}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        overrideProps={OVERRIDE_PROPS}
        onEndReached={onEndReached}
        onEndReachedThreshold={PRELOAD_DISTANCE}
        onScrollBeginDrag={() => setRevealedKey(null)}
        // Otherwise the first call of a day would be inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <Sheet isOpen={selectedGroup !== null} onClose={closeSheet}>
        {selectedGroup && (
          <CallOptions group={selectedGroup} onAction={closeSheet} onDelete={deleteGroup} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
