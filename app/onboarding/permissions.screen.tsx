import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OnboardingStep } from '@/components/modules/onboarding/onboarding-step';
import { PermissionRow } from '@/components/modules/onboarding/permission-row';
import { PrivacyNote } from '@/components/modules/permissions/privacy-note';
import { Button } from '@/components/ui/button';
import { Gutter } from '@/components/ui/gutter';
import { SPACING } from '@/config/theme';
import type { OnboardingScreenProps } from '@/types/onboarding.types';
import type { PermissionName } from '@/types/permissions.types';

const PERMISSION_NAMES: PermissionName[] = ['phone', 'callLog', 'contacts', 'notifications'];

export function PermissionsScreen({ navigation }: OnboardingScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      step={2}
      title={t('onboarding.permissions.title')}
      message={t('onboarding.permissions.message')}
      footer={
        <Button
          label={t('onboarding.continue')}
          onPress={() => navigation.navigate('CommunityPicker')}
        />
      }
    >
      {PERMISSION_NAMES.map((name, index) => (
        <PermissionRow key={name} name={name} hasDivider={index < PERMISSION_NAMES.length - 1} />
      ))}
      <Gutter style={styles.note}>
        <PrivacyNote />
      </Gutter>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ note: { marginTop: 'auto', paddingTop: SPACING.lg } });
