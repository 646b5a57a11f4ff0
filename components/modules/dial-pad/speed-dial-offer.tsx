import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDialPadState } from '@/hooks/dial-pad/use-dial-pad-state';
import { useServices } from '@/hooks/use-services';

/** Opens after a long press on a key that has no speed dial number. */
export function SpeedDialOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialPad } = useServices();
  const isFocused = useIsFocused();
  const digit = useDialPadState('unassignedDigit') ?? '';

  return (
    <ConfirmSheet
      isOpen={isFocused && digit !== ''}
      title={t('dialPad.speedDial.promptTitle', { digit })}
      message={t('dialPad.speedDial.promptMessage', { digit })}
      confirmLabel={t('dialPad.speedDial.promptConfirm')}
      onConfirm={() => navigation.navigate('SpeedDialPicker', { digit })}
      onClose={dialPad.dismissSpeedDialOffer}
    />
  );
}
