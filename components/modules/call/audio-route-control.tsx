import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { RadioRow } from '@/components/ui/selection-rows';
import { Sheet } from '@/components/ui/sheet';
import { useCallCommand } from '@/hooks/call/use-call-command';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import type { AudioRoute } from '@/types/telecom.types';

import { CallControl } from './call-control';

const ROUTE_ICONS = {
  earpiece: 'phone-portrait',
  speaker: 'volume-high',
  bluetooth: 'bluetooth',
  wiredHeadset: 'headset',
} as const;

/** Toggles the speaker, or opens a list of routes when Bluetooth or a headset is connected. */
export function AudioRouteControl(): ReactNode {
  const { t } = useTranslation();
  const { audioRoute, availableAudioRoutes } = useTelecomState();
  const runCommand = useCallCommand();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentRoute = audioRoute ?? 'earpiece';
  const isSpeakerOn = currentRoute === 'speaker';
  const hasAccessory = availableAudioRoutes.some(
    (route) => route === 'bluetooth' || route === 'wiredHeadset',
  );

  function selectRoute(route: AudioRoute): void {
    setIsSheetOpen(false);
    runCommand('set audio route', (telecom) => telecom.setAudioRoute(route));
  }

  return (
    <>
      {hasAccessory ? (
        <CallControl
          icon={ROUTE_ICONS[currentRoute]}
          label={t(`call.audio.routes.${currentRoute}`)}
          accessibilityHint={t('call.audio.hint')}
          isOn={currentRoute !== 'earpiece'}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <CallControl
          icon={isSpeakerOn ? 'volume-high' : 'volume-high-outline'}
          label={t(isSpeakerOn ? 'call.actions.speakerOn' : 'call.audio.routes.speaker')}
          isOn={isSpeakerOn}
          onPress={() => selectRoute(isSpeakerOn ? 'earpiece' : 'speaker')}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('call.audio.title')}
      >
        {availableAudioRoutes.map((route, index) => (
          <RadioRow
            key={route}
            size="picker"
            title={t(`call.audio.routes.${route}`)}
            trailing={<Icon name={`${ROUTE_ICONS[route]}-outline`} />}
            hasDivider={index < availableAudioRoutes.length - 1}
            isChecked={route === currentRoute}
            onPress={() => selectRoute(route)}
          />
        ))}
      </Sheet>
    </>
  );
}
