import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceBadge } from '@/components/common/source-badge';
import { AppText } from '@/components/ui/app-text';
import { SIZES, SPACING } from '@/config/theme';
import { useCallServices } from '@/hooks/call/use-call-services';
import { useTheme } from '@/hooks/use-theme';
import type { Call } from '@/types/telecom.types';
import { formatPartyNumber, getPartyTitle } from '@/utils/calls/party-text';
import { joinDetails } from '@/utils/join-details';

import { CallAvatar } from './call-avatar';
import { CallTitle } from './call-title';
import { ForeignCountry } from './foreign-country';

function SourceLine({ call: { caller, number, participants } }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const { deviceRegions } = useCallServices();
  if (participants.length > 0) {
    return (
      <AppText variant="secondary" color="textSecondary" isCentered numberOfLines={2}>
        {joinDetails(...participants.map((party) => getPartyTitle(party, deviceRegions, t)))}
      </AppText>
    );
  }
  if (!caller) return <ForeignCountry number={number} />;

  const phoneLabel = caller.phoneLabel !== 'other' && t(`common.phoneLabels.${caller.phoneLabel}`);
  return (
    <View style={styles.sourceLine}>
      <SourceBadge source={caller.source} />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {joinDetails(
          caller.communityName ?? phoneLabel,
          number && formatPartyNumber(number, deviceRegions),
        )}
      </AppText>
    </View>
  );
}

interface CallHeaderProps {
  call: Call;
  /** Leaves room for the keypad. */
  isCondensed?: boolean;
  /** The call's status. */
  children: ReactNode;
}

/** Who a call is with, once it no longer rings. */
export function CallHeader({ call, isCondensed = false, children }: CallHeaderProps): ReactNode {
  const isTight = useTheme().isCompact || isCondensed;
  return (
    <>
      <CallAvatar call={call} maxSize={isTight ? SIZES.avatar.sheet : SIZES.avatar.inCall} />
      <View style={[styles.text, isTight ? styles.tightText : styles.spacedText]}>
        <CallTitle call={call} isSingleLine={isCondensed} />
        {!isCondensed && <SourceLine call={call} />}
        <View style={[styles.status, !isTight && styles.spacedStatus]}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'center' },
  tightText: { gap: SPACING.xs, marginTop: SPACING.sm },
  spacedText: { gap: SPACING.sm, marginTop: SPACING.lg },
  sourceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  status: { alignSelf: 'stretch', alignItems: 'center', gap: SPACING.xs },
  spacedStatus: { marginTop: SPACING.sm },
});
