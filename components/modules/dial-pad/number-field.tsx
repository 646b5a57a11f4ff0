import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import { PressableBase } from '@/components/ui/pressable-base';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useDialPadState } from '@/hooks/dial-pad/use-dial-pad-state';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useTheme } from '@/hooks/use-theme';
import { fitNumber } from '@/utils/dial-pad/fit-number';
import { formatAsYouType } from '@/utils/phone/format-number';

import { NumberOptionsSheet } from './number-options';

const CARET_WIDTH = 2;

interface FittedNumberProps {
  formattedNumber: string;
  fieldWidth: number;
}

function FittedNumber({ formattedNumber, fieldWidth }: FittedNumberProps): ReactNode {
  const { colors, isCompact } = useTheme();
  const { text, fontSize } = fitNumber(
    formattedNumber,
    fieldWidth - 2 * CARET_WIDTH,
    TYPOGRAPHY[isCompact ? 'title' : 'number'].fontSize,
  );

  return (
    <DirectionView direction="ltr" style={styles.number}>
      {/* The number is already as large as the field allows. */}
      <AppText
        variant="number"
        allowFontScaling={false}
        numberOfLines={1}
        ellipsizeMode="head"
        style={[styles.digits, { fontSize }]}
      >
        {text}
      </AppText>
      <View style={[styles.caret, { height: fontSize, backgroundColor: colors.primary }]} />
    </DirectionView>
  );
}

/** It is not a text input, so the soft keyboard never opens. */
export function NumberField({ dialString }: { dialString: string }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [homeRegion = null] = useDeviceRegions();
  const formattedNumber = formatAsYouType(dialString, homeRegion);
  const [fieldWidth, setFieldWidth] = useState(Infinity);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  return (
    <>
      <PressableBase
        aria-label={
          formattedNumber
            ? t('dialPad.fieldLabel', { number: formattedNumber })
            : t('dialPad.placeholder')
        }
        accessibilityHint={t('dialPad.fieldHint')}
        onPress={openSheet}
        onLongPress={openSheet}
        // A hidden field has a width of 0.
        onLayout={(event) => setFieldWidth(event.nativeEvent.layout.width || fieldWidth)}
        hasInsetFocusRing={!isCompact}
        style={[styles.field, isCompact ? styles.compactField : styles.regularField]}
      >
        {formattedNumber ? (
          <FittedNumber formattedNumber={formattedNumber} fieldWidth={fieldWidth} />
        ) : (
          <AppText
            variant="heading"
            weight={500}
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={isCompact ? 1 : MAX_CONTROL_FONT_SCALE}
          >
            {t('dialPad.placeholder')}
          </AppText>
        )}
      </PressableBase>
      <NumberOptionsSheet isOpen={isSheetOpen} onClose={closeSheet} />
    </>
  );
}

export function TypedNumberField(): ReactNode {
  return <NumberField dialString={useDialPadState('dialString')} />;
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', minHeight: TYPOGRAPHY.number.lineHeight },
  regularField: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.tile },
  compactField: { marginEnd: SPACING.xs, borderRadius: RADII.checkbox },
  number: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: CARET_WIDTH },
  digits: { flexShrink: 1 },
  caret: { width: CARET_WIDTH, borderRadius: RADII.pill },
});
