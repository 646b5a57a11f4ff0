import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/types/device.types';
import { runDetached } from '@/utils/report-error';

// View feedback constants follow the system's touch feedback setting; the vibrator API does not.
const FEEDBACK_CONSTANTS: Record<HapticEffect, AndroidHaptics> = {
  light: AndroidHaptics.Virtual_Key,
  medium: AndroidHaptics.Long_Press,
  selection: AndroidHaptics.Clock_Tick,
  // Confirm and Reject need Android 11.
  success: AndroidHaptics.Context_Click,
  error: AndroidHaptics.Long_Press,
};

export function createHaptics(): Haptics {
  return {
    playEffect: (effect) =>
      runDetached('play haptic effect', performAndroidHapticsAsync(FEEDBACK_CONSTANTS[effect])),
  };
}
