import type { ColorName, Tone } from '@/config/theme';
import type { IconName } from '@/types/ui.types';
import type { CommunityStatus } from '@/types/updates.types';

interface StatusAppearance {
  icon: IconName;
  tone: Tone;
  textColor: ColorName;
}

export const STATUS_APPEARANCES: Record<CommunityStatus['phase'], StatusAppearance> = {
  installed: { icon: 'checkmark-circle-outline', tone: 'success', textColor: 'success' },
  downloadNeeded: { icon: 'cloud-download-outline', tone: 'warning', textColor: 'warning' },
  updateAvailable: { icon: 'sync-outline', tone: 'info', textColor: 'info' },
  queued: { icon: 'time-outline', tone: 'neutral', textColor: 'textSecondary' },
  waitingForWifi: { icon: 'wifi-outline', tone: 'warning', textColor: 'warning' },
  downloading: { icon: 'arrow-down', tone: 'primary', textColor: 'textSecondary' },
  installing: { icon: 'server-outline', tone: 'primary', textColor: 'textSecondary' },
  failed: { icon: 'alert-circle-outline', tone: 'danger', textColor: 'danger' },
};
