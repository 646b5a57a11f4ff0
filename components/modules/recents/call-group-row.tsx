import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallButton } from '@/components/common/call-button';
import { CallerAvatar } from '@/components/common/caller-avatar';
import { AppText } from '@/components/ui/app-text';
import { Gutter } from '@/components/ui/gutter';
import { PressableBase } from '@/components/ui/pressable-base';
import { Row } from '@/components/ui/row';
import { RADII, SPACING } from '@/config/theme';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';
import { useLoggedParty } from '@/hooks/recents/use-logged-party';
import { useOpenCaller } from '@/hooks/recents/use-open-caller';
import { useLanguage } from '@/hooks/use-language';
import { usePlaceCall } from '@/hooks/use-place-call';
import { useTheme } from '@/hooks/use-theme';
import type { CallGroup } from '@/types/call-log.types';
import { formatDuration, formatTime } from '@/utils/date/format-date';

import { DirectionIcon } from './direction-icon';

interface CallGroupRowProps {
  group: CallGroup;
  /** Ignores presses, so that releasing a swipe over a button does not press it. */
  isSwiped: boolean;
  onShowOptions(): void;
  onDelete(): void;
}

export function CallGroupRow({
  group,
  isSwiped,
  onShowOptions,
  onDelete,
}: CallGroupRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const language = useLanguage();
  const placeCall = usePlaceCall();
  const openCaller = useOpenCaller();
  const [call] = group.calls;
  const { title, number } = useLoggedParty(call);
  const focusHandlers = useCallKeyTarget(number ? () => placeCall(number) : null);

  const count = group.calls.length;
  const isMissed = call.direction === 'missed';
  const time = formatTime(call.startedAtMs, language);
  const direction = t(`recents.directions.${call.direction}`);
  const duration = !isMissed && call.durationSec > 0 && formatDuration(call.durationSec, language);
  const spokenCount = count > 1 && t('recents.callCount', { count });

  function createPressHandler(action: () => void): () => void {
    return () => {
      if (!isSwiped) action();
    };
  }

  return (
    <Gutter gap={SPACING.sm} style={styles.line}>
      {/* A D-pad can neither swipe nor long-press, so the avatar also opens the options. */}
      <PressableBase
        {...focusHandlers}
        aria-label={t('recents.actions.showOptions', { name: title })}
        feedback="dim"
        onPress={createPressHandler(onShowOptions)}
        style={styles.avatar}
      >
        <CallerAvatar caller={call.caller} hasSourceMarker />
      </PressableBase>
      <Row
        {...focusHandlers}
        size="recents"
        title={count > 1 ? `${title} (${count})` : title}
        titleProps={{ color: isMissed ? 'danger' : 'text', numberOfLines: 2 }}
        aria-label={[title, spokenCount, direction, time, duration].filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('recents.actions.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={createPressHandler(() =>
          call.caller ? openCaller(call.caller) : onShowOptions(),
        )}
        onLongPress={onShowOptions}
        action={
          number && (
            <CallButton name={title} onPress={createPressHandler(() => placeCall(number))} />
          )
        }
        hasDivider={!group.isLastOfDay}
        style={styles.fill}
      >
        <View style={[styles.line, styles.summary]}>
          <DirectionIcon direction={call.direction} />
          <AppText variant="secondary" color="textSecondary" style={styles.fill}>
            {time + (isLargeText ? '\n' : ' · ')}
            {!isMissed && (duration || direction)}
            {isMissed && (
              <AppText variant="label" color="danger">
                {direction}
              </AppText>
            )}
          </AppText>
        </View>
      </Row>
    </Gutter>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  avatar: { alignSelf: 'flex-start', borderRadius: RADII.pill },
  summary: { gap: SPACING.xs },
  fill: { flex: 1 },
});
