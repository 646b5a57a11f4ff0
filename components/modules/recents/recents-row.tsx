import { memo, useCallback, type ReactNode } from 'react';

import type { CallGroup } from '@/types/call-log.types';

import { CallGroupRow } from './call-group-row';
import { SwipeToDelete } from './swipe-to-delete';

interface RecentsRowProps {
  group: CallGroup;
  isRevealed: boolean;
  /** Receives the key of the one row whose Delete button shows, or null. */
  onReveal(groupKey: string | null): void;
  onShowOptions(group: CallGroup): void;
  onDelete(group: CallGroup): void;
}

export const RecentsRow = memo(function RecentsRow({
  group,
  isRevealed,
  onReveal,
  onShowOptions,
  onDelete,
}: RecentsRowProps): ReactNode {
  const deleteGroup = useCallback(() => onDelete(group), [group, onDelete]);
  const setRevealed = useCallback(
    (shouldReveal: boolean) => onReveal(shouldReveal ? group.key : null),
    [group.key, onReveal],
  );
  return (
    <SwipeToDelete
      itemKey={group.key}
      isRevealed={isRevealed}
      onRevealChange={setRevealed}
      onDelete={deleteGroup}
    >
      <CallGroupRow
        group={group}
        isSwiped={isRevealed}
        onShowOptions={() => onShowOptions(group)}
        onDelete={deleteGroup}
      />
    </SwipeToDelete>
  );
});
