import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconCircle } from '@/components/ui/icon-circle';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/config/theme';
import { useCallCommand } from '@/hooks/call/use-call-command';
import type { Call } from '@/types/telecom.types';

/** Open while `call` waits for a SIM. Closing it cancels the call. */
export function SimSheet({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();

  function cancelCall(): void {
    runCommand('cancel call', (telecom) => telecom.endCall(call.id));
  }

  function selectAccount(accountId: string): void {
    runCommand('select SIM', (telecom) => telecom.selectPhoneAccount(call.id, accountId));
  }

  return (
    <Sheet
      isOpen={call.state === 'selectingAccount'}
      onClose={cancelCall}
      title={t('call.sim.title')}
    >
      {call.selectableAccounts.map(({ id, label }, index) => {
        const slotName = t('call.sim.unnamed', { position: index + 1 });
        return (
          <Row
            key={id}
            leading={<IconCircle icon="cellular" />}
            title={label || slotName}
            subtitle={label ? slotName : undefined}
            hasDivider={index < call.selectableAccounts.length - 1}
            onPress={() => selectAccount(id)}
          />
        );
      })}
      <Button
        variant="outline"
        label={t('common.cancel')}
        onPress={cancelCall}
        style={styles.cancel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ cancel: { marginTop: SPACING.md } });
