import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CallAvatar } from '@/components/modules/call/call-avatar';
import { CallLayout } from '@/components/modules/call/call-layout';
import { CallerDetails } from '@/components/modules/call/caller-details';
import { IncomingCallControls } from '@/components/modules/call/incoming-call-controls';
import { OtherCalls } from '@/components/modules/call/other-calls';
import { AppText } from '@/components/ui/app-text';
import { SIZES, SPACING } from '@/config/theme';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import type { Call } from '@/types/telecom.types';

export function IncomingCallScreen({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const isWaiting = useTelecomState().calls.length > 1;
  return (
    <CallLayout controls={<IncomingCallControls call={call} />}>
      <OtherCalls primaryCall={call} />
      <View style={styles.spacer} />
      <AppText weight={600} color="textSecondary" isCentered>
        {t(isWaiting ? 'call.status.waiting' : 'call.status.incoming')}
      </AppText>
      <CallAvatar call={call} maxSize={SIZES.avatar.incoming} />
      <CallerDetails call={call} />
    </CallLayout>
  );
}

const styles = StyleSheet.create({ spacer: { flexGrow: 0.15, maxHeight: SPACING.xxl } });
