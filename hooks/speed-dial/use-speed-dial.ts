import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/hooks/use-preference';
import { useResolvedCallers } from '@/hooks/use-resolved-callers';
import { useRunAction } from '@/hooks/use-run-action';
import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import type { ResolvedCaller } from '@/types/caller-id.types';
import { SPEED_DIAL_DIGITS } from '@/utils/dial-pad/long-press';

export interface SpeedDialKey {
  digit: string;
  /** Null if the key is unassigned. */
  dialString: string | null;
  caller: ResolvedCaller | null;
}

/** Keys 2 to 9. Only numbers are stored, so names follow the contacts and the directory. */
export function useSpeedDialKeys(): SpeedDialKey[] {
  const entries = usePreference('speedDial');
  const queries = useMemo(
    () =>
      SPEED_DIAL_DIGITS.map((digit) => ({
        digit,
        number: entries.find((entry) => entry.digit === digit)?.dialString ?? null,
      })),
    [entries],
  );
  const callers = useResolvedCallers(queries);
  return queries.map(({ digit, number }, index) => ({
    digit,
    dialString: number,
    caller: callers[index] ?? null,
  }));
}

interface SpeedDialActions {
  /** Resolves to whether the key was saved. `name` appears in the confirmation. */
  assignKey(digit: string, dialString: string, name: string): Promise<boolean>;
  /** Offers to restore `dialString`. */
  removeKey(digit: string, dialString: string): Promise<void>;
}

export function useSpeedDialActions(): SpeedDialActions {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { showToast } = useToast();
  const runAction = useRunAction();

  function saveKey(digit: string, dialString: string | null): Promise<boolean> {
    const speedDial = preferences.store.getState().speedDial.filter((key) => key.digit !== digit);
    if (dialString) speedDial.push({ digit, dialString });
    return runAction('save speed dial', () => preferences.updatePreferences({ speedDial }));
  }

  return {
    async assignKey(digit, dialString, name) {
      const isSaved = await saveKey(digit, dialString);
      const message = t('dialPad.speedDial.assigned', { digit, name });
      if (isSaved) showToast({ message, tone: 'success' });
      return isSaved;
    },
    async removeKey(digit, dialString) {
      if (!(await saveKey(digit, null))) return;
      showToast({
        message: t('dialPad.speedDial.removed', { digit }),
        action: { label: t('common.undo'), onPress: () => void saveKey(digit, dialString) },
      });
    },
  };
}
