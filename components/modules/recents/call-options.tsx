import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallerAvatar } from '@/components/common/caller-avatar';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from '@/config/theme';
import { useLoggedParty } from '@/hooks/recents/use-logged-party';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useLanguage } from '@/hooks/use-language';
import { useNumberBlocking } from '@/hooks/use-number-blocking';
import { useTheme } from '@/hooks/use-theme';
import type { CallGroup, NamedCall } from '@/types/call-log.types';
import { getForeignCountryName } from '@/utils/phone/country-name';

import { CallHistoryCard } from './call-history-card';
import { NumberActions } from './number-actions';

function PartySummary({ call }: { call: NamedCall }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const language = useLanguage();
  const regions = useDeviceRegions();
  const { title, number, formattedNumber } = useLoggedParty(call);
  const { isBlocked } = useNumberBlocking(number ? [number] : []);
  const countryName = number && !call.caller && getForeignCountryName(number, regions, language);

  return (
    <View style={styles.summary}>
      {!isCompact && <CallerAvatar caller={call.caller} size={SIZES.avatar.sheet} />}
      <AppText
        role="heading"
        variant={isCompact || call.caller ? 'heading' : 'title'}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={!isCompact && styles.title}
      >
        {title}
      </AppText>
      {!!number && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {call.caller ? formattedNumber : t('call.party.notListed')}
        </AppText>
      )}
      {!!countryName && <Badge icon="globe-outline" label={countryName} />}
      {isBlocked && <Badge icon="hand-left" tone="danger" label={t('recents.blocking.badge')} />}
    </View>
  );
}

interface CallOptionsProps {
  group: CallGroup;
  /** Called on every action, so that the sheet closes. */
  onAction(): void;
  onDelete(group: CallGroup): void;
}

/** The content of the sheet for a row of Recents. */
export function CallOptions({ group, onAction, onDelete }: CallOptionsProps): ReactNode {
  const { t } = useTranslation();
  const [call] = group.calls;
  const { number } = useLoggedParty(call);

  const deleteButton = (
    <Button
      variant="text"
      size="small"
      icon="trash-outline"
      label={t('recents.actions.delete')}
      onPress={() => {
        onAction();
        onDelete(group);
      }}
    />
  );

  return (
    <View style={styles.options}>
      <PartySummary call={call} />
      <CallHistoryCard calls={group.calls} />
      {number ? (
        <NumberActions
          number={number}
          caller={call.caller}
          onAction={onAction}
          lastButton={deleteButton}
        />
      ) : (
        deleteButton
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
