import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Keypad } from '@/components/common/keypad';
import { DirectionView } from '@/components/ui/direction-view';
import { SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Call, KeypadDigit } from '@/types/telecom.types';

import { AudioRouteControl } from './audio-route-control';
import { CallControl, CallControlRow } from './call-control';
import { EndCallControl } from './end-call-control';

interface ToneKeypadProps {
  call: Call;
  onKeyPress(digit: KeypadDigit): void;
  onHide(): void;
}

export function ToneKeypad({ call, onKeyPress, onHide }: ToneKeypadProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <DirectionView direction="ltr" style={{ gap: isCompact ? SPACING.sm : SPACING.xxl }}>
      <Keypad appearance="call" onKeyPress={onKeyPress} />
      <CallControlRow>
        <AudioRouteControl />
        <EndCallControl call={call} />
        <CallControl icon="chevron-down" label={t('call.actions.hideKeypad')} onPress={onHide} />
      </CallControlRow>
    </DirectionView>
  );
}
