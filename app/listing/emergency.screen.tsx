import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PublicNumbers } from '@/components/modules/emergency/public-numbers';
import { VolunteerOrganisations } from '@/components/modules/emergency/volunteer-organisations';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useDialerRole } from '@/hooks/use-dialer-role';
import { usePermission } from '@/hooks/use-permission';
import { usePreference } from '@/hooks/use-preference';

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useDialerRole();
  const phonePermission = usePermission('phone');
  const canPlaceCalls = role === 'held' && phonePermission.status === 'allowed';
  const isOnboardingComplete = usePreference('isOnboardingComplete');

  return (
    <ScrollScreen
      title={t('common.header.emergency')}
      onBack={navigation.goBack}
      footer={
        !isOnboardingComplete && (
          <Button
            variant="outline"
            icon="keypad"
            label={t('emergency.openDialer')}
            onPress={() => navigation.navigate('Dialer')}
          />
        )
      }
    >
      {role !== null && !canPlaceCalls && (
        <Gutter>
          <Banner tone="warning" message={t('emergency.handOff')} />
        </Gutter>
      )}
      <PublicNumbers />
      <VolunteerOrganisations />
    </ScrollScreen>
  );
}
