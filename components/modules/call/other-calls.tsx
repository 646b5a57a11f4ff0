import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/config/theme';
import { usePartyTitle } from '@/hooks/call/use-party-title';
import { useTelecomState } from '@/hooks/call/use-telecom-state';
import type { Call } from '@/types/telecom.types';
import { getCallStatus } from '@/utils/calls/call-state';

import { PartyAvatar } from './call-avatar';
import { CallTimer } from './call-timer';
import { IconLine } from './icon-line';

function OtherCallCard({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const title = usePartyTitle(call);
  const isHeld = call.state === 'holding';
  const timer = call.connectedAtMs !== null && (
    <CallTimer connectedAtMs={call.connectedAtMs} variant="secondary" color="textSecondary" />
  );
  return (
    <Card hasRows style={styles.card}>
      <Row
        title={title}
        titleProps={{ numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE }}
        leading={<PartyAvatar party={call} />}
        trailing={timer}
        hasDivider={false}
      >
        <IconLine
          icon={isHeld ? 'pause-circle' : 'call'}
          variant="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          color={isHeld ? 'warning' : 'success'}
        >
          {t(`call.status.${getCallStatus(call)}`)}
        </IconLine>
      </Row>
    </Card>
  );
}

/** Keeps every call but `primaryCall` in view. */
export function OtherCalls({ primaryCall }: { primaryCall: Call }): ReactNode {
  return useTelecomState()
    .calls.filter(({ id }) => id !== primaryCall.id)
    .map((call) => <OtherCallCard key={call.id} call={call} />);
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.xs } });
