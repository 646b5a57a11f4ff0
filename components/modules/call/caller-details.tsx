import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SourceBadge } from '@/components/common/source-badge';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/config/theme';
import { useCallServices } from '@/hooks/call/use-call-services';
import { useTheme } from '@/hooks/use-theme';
import type { Call, CallerIdentity } from '@/types/telecom.types';
import { formatPartyNumber } from '@/utils/calls/party-text';
import { joinDetails } from '@/utils/join-details';

import { CallTitle } from './call-title';
import { ForeignCountry } from './foreign-country';
import { IconLine } from './icon-line';

interface KnownCallerProps {
  caller: CallerIdentity;
  number: string | null;
}

function KnownCaller({ caller, number }: KnownCallerProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, isLargeText } = useTheme();
  const { deviceRegions } = useCallServices();
  const phoneDetails = [
    caller.phoneLabel !== 'other' && t(`common.phoneLabels.${caller.phoneLabel}`),
    number && formatPartyNumber(number, deviceRegions),
  ];
  return (
    <>
      <AppText weight={600} color="textSecondary" isCentered>
        {isLargeText ? phoneDetails.filter(Boolean).join('\n') : joinDetails(...phoneDetails)}
      </AppText>
      <View style={!isCompact && styles.badge}>
        <SourceBadge source={caller.source} />
      </View>
      {!!caller.addressLine && (
        <AppText variant={isCompact || isLargeText ? 'body' : 'heading'} weight={600} isCentered>
          {caller.addressLine}
        </AppText>
      )}
      {!!caller.communityName && (
        <IconLine icon="location-outline">{caller.communityName}</IconLine>
      )}
    </>
  );
}

function UnknownCaller({ number }: { number: string | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText weight={600} color="textSecondary" isCentered>
        {t(number ? 'call.party.notListed' : 'call.party.noNumber')}
      </AppText>
      <ForeignCountry number={number} />
    </>
  );
}

/** Who is calling, on the Incoming Call screen. */
export function CallerDetails({ call }: { call: Call }): ReactNode {
  const { caller, number, isLookupPending } = call;
  const { isCompact } = useTheme();
  return (
    <View style={[styles.details, !isCompact && styles.spaced]}>
      <CallTitle call={call} />
      {caller && <KnownCaller caller={caller} number={number} />}
      {!caller && !isLookupPending && <UnknownCaller number={number} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  spaced: { marginTop: SPACING.xl },
  badge: { marginVertical: SPACING.md },
});
