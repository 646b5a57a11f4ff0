import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';
import type { TotalProgress } from '@/utils/community/community-entries';
import { formatSizeProgress } from '@/utils/format-size';

const DIAMETER = 162;
const STROKE_WIDTH = 12;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ProgressRing({ fraction, receivedBytes, totalBytes }: TotalProgress): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.floor(fraction * 100);
  const isComplete = percent === 100;
  const circleProps = {
    cx: DIAMETER / 2,
    cy: DIAMETER / 2,
    r: RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('onboarding.download.progressLabel')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.ring, { width: DIAMETER, height: DIAMETER }]}
    >
      <View style={styles.arc}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...circleProps} stroke={colors.primaryContainer} />
          {percent > 0 && (
            <Circle
              {...circleProps}
              stroke={isComplete ? colors.success : colors.primary}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {isComplete ? (
        <Icon name="checkmark" size={DIAMETER / 2.5} color="success" />
      ) : (
        <>
          <AppText variant="display" allowFontScaling={false}>
            {t('onboarding.download.percent', { percent })}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {formatSizeProgress(receivedBytes, totalBytes, t)}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: SPACING.lg,
    padding: STROKE_WIDTH,
  },
  // The rotation moves the start of the arc to the top.
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
