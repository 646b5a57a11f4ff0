import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useDirection } from '@/hooks/use-direction';
import { useTheme } from '@/hooks/use-theme';

import { getFontFamily } from './app-text';
import { Icon } from './icon';
import { RoundButton } from './round-button';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, a TextInput reads `left` and `right` as physical sides.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const fontFamily = getFontFamily(props.value || props.placeholder, props.value ? 600 : 500);

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.border,
          isFocused
            ? { borderColor: colors.primary, borderWidth: SIZES.focusRing }
            : { borderColor: colors.outline },
        ]}
      />
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        selectionHandleColor={colors.primary}
        selectionColor={colors.highlight}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text, fontFamily, textAlign }]}
      />
      {props.value !== '' && (
        <RoundButton
          icon="close-circle"
          variant="plain"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    borderWidth: 1,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
