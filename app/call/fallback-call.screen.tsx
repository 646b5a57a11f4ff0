import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { OPACITY, PALETTES, RADII, SPACING, TYPOGRAPHY } from '@/config/theme';
import { useCallServices } from '@/hooks/call/use-call-services';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import { getPrimaryCall } from '@/utils/calls/call-state';
import { runDetached } from '@/utils/report-error';

const { colors } = PALETTES.call;

interface PlainButtonProps {
  label: string;
  backgroundColor: string;
  onPress(): void;
}

function PlainButton({ label, backgroundColor, onPress }: PlainButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** Replaces a call screen that failed to render, so it uses none of the app's own components. */
export function FallbackCallScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { telecom } = useCallServices();
  const call = getPrimaryCall(useTelecomState());
  const isRinging = call?.state === 'ringing';

  return (
    <View style={styles.screen}>
      <Text role="heading" numberOfLines={2} style={styles.text}>
        {call
          ? (call.caller?.name ?? call.number ?? t('call.party.unknown'))
          : t('call.status.ended')}
      </Text>
      {isRinging && (
        <PlainButton
          label={t('call.actions.answer')}
          backgroundColor={colors.call}
          onPress={() => runDetached('answer call', telecom.answerCall(call.id))}
        />
      )}
      {call && (
        <PlainButton
          label={t(isRinging ? 'call.actions.decline' : 'call.actions.end')}
          backgroundColor={colors.dangerButton}
          onPress={() => runDetached('end call', telecom.endCall(call.id))}
        />
      )}
      {call && (
        <PlainButton
          label={t('call.actions.showAllControls')}
          backgroundColor={colors.surface}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.xxxl,
    backgroundColor: colors.background,
  },
  button: { padding: SPACING.lg, borderRadius: RADII.pill },
  pressed: { opacity: OPACITY.pressed },
  text: { color: colors.text, fontSize: TYPOGRAPHY.heading.fontSize, textAlign: 'center' },
});
