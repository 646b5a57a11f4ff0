import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText, getFontFamily } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DirectionView } from '@/components/ui/direction-view';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import { useTheme } from '@/hooks/use-theme';
import { toPartyNumber } from '@/utils/phone/match-number';

const MAX_INPUT_LENGTH = 32;

export function BlockNumberForm(): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const [text, setText] = useState('');
  const [error, setError] = useState<'invalid' | 'duplicate' | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const number = toPartyNumber(text);
  const { isBlocked, toggleBlocked } = useNumberBlocking(number ? [number] : []);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function submitNumber(): Promise<void> {
    if (!number) setError('invalid');
    else if (isBlocked) setError('duplicate');
    else if (await toggleBlocked()) changeText('');
  }

  const placeholder = t('recents.blocking.form.placeholder');
  const fontFamily = getFontFamily(text || placeholder, 600);
  const border = isFocused
    ? { borderColor: colors.primary, borderWidth: SIZES.focusRing }
    : { borderColor: colors.outline, borderWidth: 1 };

  return (
    <View>
      <SectionHeader title={t('recents.blocking.form.label')} />
      <View style={[styles.spaced, !isLargeText && styles.line]}>
        <DirectionView direction="ltr" style={!isLargeText && styles.fill}>
          <TextInput
            aria-label={t('recents.blocking.form.label')}
            inputMode="tel"
            enterKeyHint="done"
            autoComplete="off"
            maxLength={MAX_INPUT_LENGTH}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitNumber}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, border, { color: colors.text, fontFamily }]}
          />
        </DirectionView>
        <Button label={t('recents.blocking.block')} onPress={submitNumber} />
      </View>
      {error && (
        <View style={[styles.spaced, styles.line]}>
          <Icon name="alert-circle" size={SIZES.icon.small} color="danger" />
          <AppText
            role="alert"
            accessibilityLiveRegion="polite"
            variant="secondary"
            color="danger"
            style={styles.fill}
          >
            {t(`recents.blocking.form.${error}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACING.sm, marginTop: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  input: {
    minHeight: SIZES.button.regular,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
