import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRunAction } from './use-run-action';
import { useServices } from './use-services';
import { useToast } from './use-toast';

interface NumberBlocking {
  /** False without the dialer role, and if `numbers` is empty. */
  canBlock: boolean;
  /** True if any of `numbers` is blocked, so that a block is never hidden. */
  isBlocked: boolean;
  /** Shows the result in a toast, with Undo. Never rejects; resolves whether it succeeded. */
  toggleBlocked(): Promise<boolean>;
}

/** Blocks or unblocks all of `numbers`, which belong to one party. */
export function useNumberBlocking(numbers: readonly string[]): NumberBlocking {
  const { t } = useTranslation();
  const { blockedNumbers } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();
  const isAvailable = useStore(blockedNumbers.store, ({ status }) => status === 'ready');
  const isBlocked = useStore(blockedNumbers.store, () => numbers.some(blockedNumbers.isBlocked));

  function setBlocked(changedNumbers: readonly string[], shouldBlock: boolean): Promise<boolean> {
    const editList = shouldBlock ? blockedNumbers.blockNumbers : blockedNumbers.unblockNumbers;
    return runAction('edit blocked numbers', () => editList(changedNumbers));
  }

  async function toggleBlocked(): Promise<boolean> {
    const changedNumbers = isBlocked ? numbers.filter(blockedNumbers.isBlocked) : numbers;
    if (!(await setBlocked(changedNumbers, !isBlocked))) return false;
    showToast({
      message: t(isBlocked ? 'recents.blocking.unblocked' : 'recents.blocking.blocked', {
        count: changedNumbers.length,
      }),
      action: {
        label: t('common.undo'),
        onPress: () => void setBlocked(changedNumbers, isBlocked),
      },
    });
    return true;
  }

  return {
    canBlock: isAvailable && numbers.length > 0,
    isBlocked,
    toggleBlocked,
  };
}
