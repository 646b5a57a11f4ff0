import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OnboardingStep } from '@/components/modules/onboarding/onboarding-step';
import { RoleBenefits } from '@/components/modules/onboarding/role-benefits';
import { RoleIllustration } from '@/components/modules/onboarding/role-illustration';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { useDialerRole } from '@/hooks/use-dialer-role';
import type { OnboardingScreenProps } from '@/types/onboarding.types';

const TEXT_KEYS = {
  notHeld: { title: 'onboarding.role.title', message: 'onboarding.role.message' },
  held: { title: 'onboarding.role.heldTitle', message: 'onboarding.role.heldMessage' },
  unavailable: {
    title: 'preferences.role.directoryOnlyTitle',
    message: 'preferences.role.unavailableMessage',
  },
} as const;

export function DialerRoleScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  const { role: knownRole, wasRefused, requestRole, openSettings } = useDialerRole();
  const role = knownRole ?? 'notHeld';
  const openNextStep = (): void => navigation.navigate('Permissions');

  async function requestRoleAndContinue(): Promise<void> {
    if (await requestRole()) openNextStep();
  }

  return (
    <OnboardingStep
      step={1}
      illustration={<RoleIllustration isRoleHeld={role === 'held'} />}
      title={t(TEXT_KEYS[role].title)}
      message={t(TEXT_KEYS[role].message)}
      footer={
        role === 'notHeld' ? (
          <>
            <Button label={t('preferences.role.request')} onPress={requestRoleAndContinue} />
            <Button variant="outline" label={t('onboarding.role.notNow')} onPress={openNextStep} />
          </>
        ) : (
          <Button label={t('onboarding.continue')} onPress={openNextStep} />
        )
      }
    >
      {wasRefused && (
        <Gutter>
          <Banner
            tone="warning"
            title={t('preferences.role.directoryOnlyTitle')}
            message={t('onboarding.role.refusedMessage')}
            action={{ label: t('common.openSettings'), onPress: () => openSettings('defaultApps') }}
          />
        </Gutter>
      )}
      {!wasRefused && role !== 'unavailable' && <RoleBenefits />}
    </OnboardingStep>
  );
}
