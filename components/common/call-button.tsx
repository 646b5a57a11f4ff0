import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RoundButton } from '@/components/ui/round-button';
import { useCallKeyTarget } from '@/hooks/use-call-key-target';

interface CallButtonProps {
  /** Who is called, for the accessible name. */
  name: string;
  isFilled?: boolean;
  onPress(): void;
}

/** The call button at the end of a row. */
export function CallButton({ name, isFilled = false, onPress }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const focusHandlers = useCallKeyTarget(onPress);
  return (
    <RoundButton
      {...focusHandlers}
      icon="call"
      label={t('common.callName', { name })}
      variant={isFilled ? 'call' : 'callTonal'}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'flex-end' } });
