import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonGroup } from '@/components/ui/button-group';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/config/theme';
import { useCallCommand } from '@/hooks/call/use-call-command';
import type { Call } from '@/types/telecom.types';
import { isolateNumber } from '@/utils/phone/format-number';

/** Open while `call` waits at a `;` of its dial string. */
export function PostDialSheet({ call }: { call: Call }): ReactNode {
  const { t } = useTranslation();
  const runCommand = useCallCommand();
  const digits = call.remainingPostDialDigits ?? '';

  function continuePostDial(shouldProceed: boolean): void {
    runCommand('send tones', (telecom) => telecom.continuePostDial(call.id, shouldProceed));
  }

  return (
    <Sheet
      isOpen={digits !== ''}
      onClose={() => continuePostDial(false)}
      title={t('call.postDial.title')}
    >
      <Card style={styles.digits}>
        <AppText variant="number" isCentered>
          {isolateNumber(digits)}
        </AppText>
      </Card>
      <ButtonGroup>
        <Button
          variant="outline"
          label={t('call.postDial.skip')}
          onPress={() => continuePostDial(false)}
        />
        <Button label={t('call.postDial.send')} onPress={() => continuePostDial(true)} />
      </ButtonGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ digits: { marginTop: SPACING.sm, marginBottom: SPACING.lg } });
