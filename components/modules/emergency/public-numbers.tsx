import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/common/call-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/row';
import { SectionHeader } from '@/components/ui/section-header';
import { getPublicEmergencyNumbers } from '@/config/emergency-numbers';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { usePlaceCall } from '@/hooks/use-place-call';

const SERVICE_ICONS = {
  general: 'medical',
  ambulance: 'medkit',
  police: 'shield',
  fire: 'flame',
} as const;

interface PublicNumberRowProps {
  service: keyof typeof SERVICE_ICONS;
  number: string;
  hasDivider: boolean;
}

/** The row takes no tap, so that a stray touch cannot place an emergency call. */
function PublicNumberRow({ service, number, hasDivider }: PublicNumberRowProps): ReactNode {
  const { t } = useTranslation();
  const placeCall = usePlaceCall();
  const callNumber = (): void => placeCall(number);
  const focusHandlers = useCallKeyTarget(callNumber);
  const name = t(`emergency.services.${service}`);

  return (
    <Row
      {...focusHandlers}
      leading={<IconCircle icon={SERVICE_ICONS[service]} tone="solid" />}
      title={number}
      titleProps={{ variant: 'heading' }}
      subtitle={name}
      action={<CallButton isFilled name={`${name} ${number}`} onPress={callNumber} />}
      hasDivider={hasDivider}
    />
  );
}

/** The emergency numbers of the country that the phone is in. They need no database. */
export function PublicNumbers(): ReactNode {
  const { t } = useTranslation();
  const [country] = useDeviceRegions();
  const numbers = getPublicEmergencyNumbers(country);

  return (
    <>
      <SectionHeader title={t('emergency.publicNumbers')} />
      {numbers.map((entry, index) => (
        <PublicNumberRow key={entry.service} {...entry} hasDivider={index < numbers.length - 1} />
      ))}
    </>
  );
}
