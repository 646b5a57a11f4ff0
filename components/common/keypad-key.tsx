import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableBase } from '@/components/ui/pressable-base';
import { DURATIONS_MS, MAX_CONTROL_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useHaptics } from '@/hooks/use-haptics';
import { useLanguage } from '@/hooks/use-language';
import { useTheme } from '@/hooks/use-theme';
import type { KeypadDigit } from '@/types/telecom.types';
import { getLongPressAction } from '@/utils/dial-pad/long-press';
import { KEYPAD_LETTERS } from '@/utils/text/keypad';

import { useImmediatePress } from './use-immediate-press';

interface KeyCaptionProps {
  digit: KeypadDigit;
  hasLongPress: boolean;
}

function KeyCaption({ digit, hasLongPress }: KeyCaptionProps): ReactNode {
  const isHebrew = useLanguage() === 'he';
  if (digit === '*' || digit === '#') return null;
  if (digit === '1' && hasLongPress) {
    return (
      <Icon name="recording-outline" size={TYPOGRAPHY.micro.lineHeight} color="textSecondary" />
    );
  }
  // A no-break space keeps a key without letters as tall as its neighbours.
  const letters = KEYPAD_LETTERS[digit]?.[isHebrew ? 'hebrew' : 'latin'] ?? '\u00a0';
  const isPlus = digit === '0' && hasLongPress;
  return (
    <AppText
      variant="micro"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.letters, isHebrew && styles.hebrewLetters, isPlus && styles.plus]}
    >
      {isPlus ? '+' : letters}
    </AppText>
  );
}

interface KeypadKeyProps {
  digit: KeypadDigit;
  height: number;
  onPress(digit: KeypadDigit): void;
  onLongPress?(digit: KeypadDigit): void;
}

export function KeypadKey({ digit, height, onPress, onLongPress }: KeypadKeyProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptics = useHaptics();

  function handlePress(): void {
    haptics.playEffect('light');
    onPress(digit);
  }

  function handleLongPress(): void {
    haptics.playEffect('medium');
    onLongPress?.(digit);
  }

  const pressProps = useImmediatePress(handlePress, onLongPress && handleLongPress);
  // Created outside the render function below, so that a press does not render it again.
  const label = (
    <>
      <AppText
        variant="key"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={digit === '*' && styles.star}
      >
        {digit}
      </AppText>
      <KeyCaption digit={digit} hasLongPress={!!onLongPress} />
    </>
  );

  return (
    <PressableBase
      aria-label={digit}
      accessibilityHint={onLongPress && t(`dialPad.longPressHints.${getLongPressAction(digit)}`)}
      // The key tone replaces the system's click.
      android_disableSound
      feedback="none"
      hasInsetFocusRing
      {...pressProps}
      targetStyle={styles.target}
      style={styles.shape}
    >
      {(isPressed) => (
        <Animated.View
          style={[
            styles.shape,
            styles.content,
            {
              height,
              backgroundColor: isPressed ? colors.surfacePressed : colors.surface,
              transitionProperty: 'backgroundColor',
              transitionDuration: isPressed ? 0 : DURATIONS_MS.keyRelease,
            },
          ]}
        >
          {label}
        </Animated.View>
      )}
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  shape: { borderRadius: RADII.pill },
  content: { alignItems: 'center', justifyContent: 'center' },
  letters: { letterSpacing: 1 },
  hebrewLetters: { fontSize: TYPOGRAPHY.caption.fontSize },
  plus: { fontSize: TYPOGRAPHY.body.fontSize },
  // Quicksand's asterisk is a small superscript.
  star: {
    fontSize: TYPOGRAPHY.number.fontSize,
    lineHeight: TYPOGRAPHY.number.lineHeight,
    transform: [{ translateY: SPACING.sm }],
  },
});
