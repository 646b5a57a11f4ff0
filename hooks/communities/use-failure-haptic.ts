import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';

/** Plays the error haptic when a download fails while the calling screen is focused. */
export function useFailureHaptic(): void {
  const { updates, device } = useServices();
  useFocusEffect(
    useCallback(
      () =>
        updates.store.subscribe(({ downloadFailures }, previousState) => {
          const hasNewFailure = Object.keys(downloadFailures).some(
            (id) => downloadFailures[id] && !previousState.downloadFailures[id],
          );
          if (hasNewFailure && device.lifecycle.isForeground()) device.haptics.playEffect('error');
        }),
      [updates, device],
    ),
  );
}
