import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Gutter } from '@/components/ui/gutter';
import { SectionHeader } from '@/components/ui/section-header';
import { Segments } from '@/components/ui/segments';
import { SPACING } from '@/config/theme';
import { useLanguageSetting } from '@/hooks/preferences/use-language-setting';
import type { Language } from '@/types/preferences.types';

const LANGUAGES: Language[] = ['en', 'he'];

export function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  const setting = useLanguageSetting();
  const options = LANGUAGES.map((lng) => ({
    value: lng,
    label: t('preferences.language.ownName', { lng }),
  }));
  return (
    <>
      <SectionHeader title={t('preferences.language.title')} />
      <Gutter style={styles.segments}>
        <Segments
          label={t('preferences.language.title')}
          options={options}
          value={setting.language}
          onChange={setting.changeLanguage}
        />
      </Gutter>
      <ConfirmSheet
        isOpen={setting.isRestartPromptOpen}
        title={t('preferences.language.restartTitle')}
        message={t('preferences.language.restartMessage')}
        confirmLabel={t('preferences.language.restartNow')}
        cancelLabel={t('preferences.language.restartLater')}
        onConfirm={setting.restartApp}
        onClose={setting.dismissRestartPrompt}
      />
    </>
  );
}

const styles = StyleSheet.create({ segments: { paddingVertical: SPACING.xs } });
