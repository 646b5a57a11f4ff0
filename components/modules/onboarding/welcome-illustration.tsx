import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Circle } from '@/components/ui/circle';
import { IconCircle } from '@/components/ui/icon-circle';
import { Logo } from '@/components/ui/logo';
import { BRAND_COLORS, RADII, SPACING } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Skyline } from './skyline';

const RING_SIZES = [330, 236, 152];
const LOGO_SIZE = 88;
const CARD_WIDTH = 288;
const CARD_HEIGHT = 68;

function CallerCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = t('onboarding.welcome.picture.callerName');
  return (
    <View
      style={[styles.card, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <Avatar name={name} hasDirectoryMarker />
      <View style={styles.cardText}>
        <AppText variant="rowTitle" allowFontScaling={false} numberOfLines={1}>
          {name}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          allowFontScaling={false}
          numberOfLines={1}
        >
          {t('onboarding.welcome.picture.callerAddress')}
        </AppText>
      </View>
      <IconCircle icon="call" tone="call" size={40} />
    </View>
  );
}

function Neighbours(): ReactNode {
  const { t } = useTranslation();
  const style = [styles.neighbour, { backgroundColor: useTheme().colors.background }];
  return (
    <>
      <View style={[style, { top: '17%', start: '8%' }]}>
        <Avatar name={t('onboarding.welcome.picture.firstNeighbour')} />
      </View>
      <View style={[style, { top: '9%', end: '9%' }]}>
        <Avatar name={t('onboarding.welcome.picture.secondNeighbour')} />
      </View>
      <View style={[style, { top: '35%', end: '8%' }]}>
        <IconCircle icon="storefront-outline" tone="warning" size={36} />
      </View>
    </>
  );
}

/** A neighbourhood with a named caller. It grows to fill the height that its parent has spare. */
export function WelcomeIllustration(): ReactNode {
  const { colors, isCompact } = useTheme();
  return (
    <View aria-hidden style={[styles.illustration, { minHeight: isCompact ? 130 : 270 }]}>
      <View style={[styles.scene, { backgroundColor: colors.surface }]}>
        <View style={styles.sky}>
          {RING_SIZES.map((size) => (
            <Circle
              key={size}
              size={size}
              backgroundColor={BRAND_COLORS.rose}
              style={styles.ring}
            />
          ))}
          {!isCompact && (
            <View>
              <Logo size={LOGO_SIZE} />
            </View>
          )}
        </View>
        <View style={[styles.skyline, { height: isCompact ? '88%' : '43%' }]}>
          <Skyline />
        </View>
        {!isCompact && <Neighbours />}
      </View>
      <CallerCard />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, maxHeight: 420 },
  scene: { flex: 1, borderRadius: RADII.sheet, overflow: 'hidden' },
  sky: {
    position: 'absolute',
    width: '100%',
    height: '62%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', opacity: 0.14 },
  skyline: { position: 'absolute', bottom: 0, width: '100%' },
  neighbour: { position: 'absolute', padding: 3, borderRadius: RADII.pill },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    height: CARD_HEIGHT,
    marginTop: -CARD_HEIGHT / 2,
    alignSelf: 'center',
    width: CARD_WIDTH,
    maxWidth: '94%',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  cardText: { flex: 1 },
});
